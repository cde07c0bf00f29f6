<!-- A 96 dp logo, as on the app's own splash screen, on the 288 dp canvas of Android 12's. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/brand_primary"
            android:pathData="M16,0h32a16,16 0 0,1 16,16v32a16,16 0 0,1 -16,16h-32a16,16 0 0,1 -16,-16v-32a16,16 0 0,1 16,-16z" />
        <path
            android:fillAlpha="0.25"
            android:fillColor="@color/brand_accent"
            android:pathData="M38,19a11,11 0 1,0 22,0a11,11 0 1,0 -22,0z" />
        <path
            android:pathData="M13,25l9,22l9,-16l9,16l5,-14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="@color/brand_accent"
            android:pathData="M43,19a6,6 0 1,0 12,0a6,6 0 1,0 -12,0z" />
    </group>
</vector>
