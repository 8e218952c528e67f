<resources>
    <color name="background">#F5F7F6</color>
    <color name="primary">#0B5D4B</color>
    <color name="tile_dark_green">#0A3D32</color>
    <color name="tile_green">#17866A</color>
    <color name="tile_light_green">#B2E3CE</color>
    <color name="tile_yellow">#FFD05A</color>
</resources>
