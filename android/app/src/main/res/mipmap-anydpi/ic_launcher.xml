<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
