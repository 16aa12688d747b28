<resources>
    <string name="app_name">Padloft</string>
</resources>
