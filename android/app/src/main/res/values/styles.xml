<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen. Android 12 and later draw the launcher icon on it. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/app_accent</item>
    </style>
</resources>
