<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_logo</item>
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>
