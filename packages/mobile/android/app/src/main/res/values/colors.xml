<resources>
    <color name="brand">#0761E0</color>
    <color name="accent">@color/brand</color>
</resources>
