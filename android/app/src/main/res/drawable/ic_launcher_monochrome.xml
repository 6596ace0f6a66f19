<!-- Written by scripts/icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M29,54 a25,25 0 1 0 50,0 a25,25 0 1 0 -50,0 Z M35.5,53 a18.5,18.5 0 1 0 37,0 a18.5,18.5 0 1 0 -37,0 Z M43.8,48.5 a3,3 0 0 1 6,0 v4 a3,3 0 0 1 -6,0 Z M58.2,48.5 a3,3 0 0 1 6,0 v4 a3,3 0 0 1 -6,0 Z M50.4,59.3 Q54,62.1 57.6,59.3 a1.1,1.1 0 0 1 1.35,1.74 Q54,64.9 49.05,61.04 a1.1,1.1 0 0 1 1.35,-1.74 Z" />
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M24.5,50 a4,4 0 0 1 8,0 v8 a4,4 0 0 1 -8,0 Z M75.5,50 a4,4 0 0 1 8,0 v8 a4,4 0 0 1 -8,0 Z" />
    </group>
</vector>
