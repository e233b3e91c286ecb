<resources>
    <color name="accent">#FFA733</color>
    <color name="page">#2A2A2A</color>
</resources>
