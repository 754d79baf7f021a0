<resources>
    <color name="accent">#62B0FF</color>
</resources>
