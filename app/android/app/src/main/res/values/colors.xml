<resources>
    <color name="logo_ground">#0B5D6B</color>
    <color name="page">#FAF7F2</color>
    <color name="accent">#0B5D6B</color>
</resources>
