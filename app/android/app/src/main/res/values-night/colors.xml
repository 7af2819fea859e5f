<resources>
    <color name="page">#101315</color>
    <color name="accent">#6CC5D1</color>
</resources>
