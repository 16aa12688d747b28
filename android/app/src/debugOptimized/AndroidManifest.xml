<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- React Native's debugOptimized build type also loads from Metro, but does not merge src/debug. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
