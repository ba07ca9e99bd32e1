<resources>
    <color name="brand">#D81445</color>
    <color name="primary">#D81445</color>
    <color name="background">#FFFFFF</color>
</resources>
