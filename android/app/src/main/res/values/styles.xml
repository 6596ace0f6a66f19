<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The system's launch screen draws the app icon on the window background. -->
        <item name="android:windowBackground">@color/page</item>
        <!-- Text cursors and dialog buttons, which are otherwise teal. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
