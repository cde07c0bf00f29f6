<!-- The same values as in src/shared/theme/colors.theme.ts. -->
<resources>
    <color name="app_background">#F8FAFC</color>
    <color name="brand_accent">#F4C24B</color>
    <color name="brand_primary">#0C74A8</color>
    <color name="focus">#1B9BD7</color>
</resources>
