<resources>
    <color name="background">#14131C</color>
    <color name="accent">#53EFAE</color>
</resources>
