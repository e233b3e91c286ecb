<resources>
    <string name="app_name">Sayworth</string>
</resources>
