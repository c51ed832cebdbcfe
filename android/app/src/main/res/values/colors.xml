<resources>
    <color name="background">#F6F7F8</color>
    <color name="accent">#067A55</color>
</resources>
