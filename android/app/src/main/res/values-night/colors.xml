<resources>
    <color name="canvas">#040814</color>
    <color name="accent">#F5C451</color>
</resources>
