<resources>
    <color name="background">#0B1014</color>
    <color name="primary">#92BFE3</color>
</resources>
