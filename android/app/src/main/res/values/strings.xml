<resources>
    <string name="app_name">Shellnod</string>
    <string name="listening_channel">Background connection</string>
    <string name="listening_title">Listening for logins</string>
</resources>
