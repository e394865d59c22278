<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="surface">#182129</color>
</resources>
