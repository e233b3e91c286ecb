<resources>
    <color name="launcher_ground">@color/brand</color>
    <color name="launcher_mark">@color/bootsplash_background</color>
</resources>
