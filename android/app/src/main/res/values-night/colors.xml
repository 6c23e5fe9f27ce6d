<resources>
    <color name="page">#0f1a1b</color>
    <color name="teal">#6fd0c4</color>
</resources>
