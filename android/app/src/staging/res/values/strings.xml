<resources>
    <string name="app_name">Sayworth Staging</string>
</resources>
