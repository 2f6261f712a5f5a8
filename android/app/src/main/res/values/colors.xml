<resources>
    <color name="app_background">#F5F6F8</color>
    <color name="app_accent">#1F5AD9</color>
    <bool name="is_light_theme">true</bool>
</resources>
