<resources>
    <color name="brand">#0066DB</color>
    <color name="background">#F3F4F6</color>
</resources>
