<resources>
    <color name="page">#e2eeea</color>
    <color name="teal">#0a5f59</color>
    <color name="icon_background">#0a5f59</color>
</resources>
