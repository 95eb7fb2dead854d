<resources>
    <!-- Same values as darkPalette in theme/palette.ts. -->
    <color name="page">#191410</color>
    <color name="brand">#EDA75C</color>
</resources>
