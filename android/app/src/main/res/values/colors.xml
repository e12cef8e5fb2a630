<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors src/theme/colors.ts. -->
<resources>
    <color name="background">#151718</color>
    <color name="card">#1E2024</color>
    <color name="action">#8DC28A</color>
    <color name="action_dark">#1A3326</color>
</resources>
