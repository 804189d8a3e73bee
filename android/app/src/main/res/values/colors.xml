<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#27506F</color>
    <color name="mark_background">#27506F</color>
</resources>
