<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="21" android:translateY="22">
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
