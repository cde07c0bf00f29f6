<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="-7.5" android:translateY="-6.5">
        <path
            android:pathData="M13,25l9,22l9,-16l9,16l5,-14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M43,19a6,6 0 1,0 12,0a6,6 0 1,0 -12,0z" />
    </group>
</vector>
