<resources>
    <color name="page">#0a0a0b</color>
    <color name="accent">#e2e8f0</color>
</resources>
