<resources>
    <color name="background">#0D1412</color>
    <color name="primary">#7FD9B9</color>
</resources>
