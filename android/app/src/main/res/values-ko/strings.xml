<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">여행 커뮤니티</string>
</resources>
