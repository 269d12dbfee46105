<resources>
    <color name="background">#0B1220</color>
</resources>
