<!-- assets/icon.svg, centred in the part that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M14,24L32,10l18,14"
            android:strokeColor="#FF6A33"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FF8A4C"
            android:pathData="M21,27h6.5a3,3 0,0 1,3 3v6.5a3,3 0,0 1,-3 3h-6.5a3,3 0,0 1,-3 -3v-6.5a3,3 0,0 1,3 -3z" />
        <path
            android:fillColor="#FFD25E"
            android:pathData="M36.5,27h6.5a3,3 0,0 1,3 3v6.5a3,3 0,0 1,-3 3h-6.5a3,3 0,0 1,-3 -3v-6.5a3,3 0,0 1,3 -3z" />
        <path
            android:fillColor="#5BD1C8"
            android:pathData="M21,42.5h6.5a3,3 0,0 1,3 3v6.5a3,3 0,0 1,-3 3h-6.5a3,3 0,0 1,-3 -3v-6.5a3,3 0,0 1,3 -3z" />
        <path
            android:fillColor="#A99BFF"
            android:pathData="M36.5,42.5h6.5a3,3 0,0 1,3 3v6.5a3,3 0,0 1,-3 3h-6.5a3,3 0,0 1,-3 -3v-6.5a3,3 0,0 1,3 -3z" />
    </group>
</vector>
