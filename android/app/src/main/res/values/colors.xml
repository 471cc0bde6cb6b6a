<!-- The tokens of the same names in src/config/theme.ts. -->
<resources>
    <color name="background">#131313</color>
    <color name="accent">#FF6B9D</color>
    <color name="accent_end">#FF6B35</color>
</resources>
