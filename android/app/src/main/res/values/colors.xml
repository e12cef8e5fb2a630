<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors src/theme/colors.ts. -->
<resources>
    <color name="background">#151718</color>
    <color name="card">#1E2024</color>
    <color name="action">#8DC28A</color>
    <color name="action_dark">#1A3326</color>
    <color name="text_primary">#FFFFFF</color>
    <color name="text_secondary">#A4A8AC</color>
    <color name="muscle_chest">#E8845C</color>
    <color name="muscle_back">#5B9BF0</color>
    <color name="muscle_legs">#B57AE0</color>
    <color name="muscle_shoulders">#4ECDC4</color>
    <color name="muscle_core">#F0B830</color>
</resources>
