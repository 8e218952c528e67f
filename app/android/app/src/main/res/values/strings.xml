<resources>
    <string name="app_name">Form Kiosk</string>
</resources>
