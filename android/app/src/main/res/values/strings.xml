<resources>
    <string name="app_name">Ironsage</string>
    <string name="widget_name">Today</string>
    <string name="widget_description">Your next workout and its first three exercises.</string>
    <string name="widget_no_plan_title">No plan yet</string>
    <string name="widget_no_plan_message">Open Ironsage to choose or build one.</string>
    <string name="widget_unavailable_title">Next workout</string>
    <string name="widget_unavailable_message">Open Ironsage to see it here.</string>
</resources>
