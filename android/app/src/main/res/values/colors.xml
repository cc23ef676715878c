<resources>
    <color name="background">#F6F2E9</color>
    <color name="accent">#24417E</color>
    <bool name="has_light_background">true</bool>
    <color name="launcher_background">#24417E</color>
</resources>
