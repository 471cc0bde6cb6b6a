<resources>
    <string name="app_name">Lashline</string>
</resources>
