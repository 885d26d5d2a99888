<resources>
    <color name="background">#F7F5F0</color>
    <color name="accent">#B0440D</color>
    <color name="icon_background">#B0440D</color>
</resources>
