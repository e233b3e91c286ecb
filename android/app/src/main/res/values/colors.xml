<resources>
    <color name="bootsplash_background">#151412</color>
    <color name="brand">#FF9500</color>
    <color name="accent">#A85400</color>
    <color name="page">#FFFFFF</color>
    <color name="launcher_ground">@color/bootsplash_background</color>
    <color name="launcher_mark">@color/brand</color>
</resources>
