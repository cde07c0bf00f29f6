<resources>
    <color name="app_background">#0B1220</color>
</resources>
