<resources>
    <color name="background">#151A21</color>
    <color name="accent">#FF9F5A</color>
</resources>
