<resources>
    <!-- Same values as lightPalette in theme/palette.ts. -->
    <color name="page">#FBF6EC</color>
    <color name="brand">#9A4E0E</color>
</resources>
