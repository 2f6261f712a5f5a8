<resources>
    <string name="app_name">Awhile</string>
</resources>
