<resources>
    <string name="app_name">Tarebook</string>
</resources>
