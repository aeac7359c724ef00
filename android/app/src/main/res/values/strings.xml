<resources>
    <string name="app_name">Guiara</string>
</resources>
