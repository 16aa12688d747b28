<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only to reach Metro. The release build has no network access. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
