<resources>
    <string name="app_name">Mimetry</string>
</resources>
