<resources>
    <color name="app_background">#0B0C0E</color>
    <color name="app_accent">#4C8DF6</color>
    <bool name="is_light_theme">false</bool>
</resources>
