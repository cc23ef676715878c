<resources>
    <color name="background">#131418</color>
    <color name="accent">#9DB8F2</color>
    <bool name="has_light_background">false</bool>
</resources>
