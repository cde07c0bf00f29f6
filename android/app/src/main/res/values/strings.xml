<resources>
    <string name="app_name">Waylight</string>
</resources>
