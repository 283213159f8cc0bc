<resources>
    <color name="brand_navy">#132559</color>
    <color name="brand_gold">#F5C451</color>
    <color name="canvas">#F8FAFC</color>
    <color name="accent">#1E3A8A</color>
</resources>
