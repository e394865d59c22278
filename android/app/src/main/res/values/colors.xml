<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#0B7A75</color>
    <color name="surface">#FFFFFF</color>
</resources>
