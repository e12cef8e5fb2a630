<resources>
    <string name="app_name">Ironsage</string>
</resources>
