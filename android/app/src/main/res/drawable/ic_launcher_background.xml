<!-- Written by scripts/icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#0f172a"
            android:fillType="evenOdd"
            android:pathData="M0,0 h108 v108 h-108 Z" />
    </group>
</vector>
