<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <meta-data
            android:name="com.transistorsoft.locationmanager.license"
            android:value="${geolocationLicense}" />
    </application>
</manifest>
