<resources>
    <string name="app_name">Shellnod</string>
</resources>
