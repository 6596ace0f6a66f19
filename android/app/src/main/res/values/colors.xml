<resources>
    <color name="page">#f9fafb</color>
    <color name="accent">#0f172a</color>
</resources>
