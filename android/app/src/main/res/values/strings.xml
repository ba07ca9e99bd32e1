<resources>
    <string name="app_name">Tillsight</string>
</resources>
