<resources>
    <string name="app_name">Lahira</string>
</resources>
