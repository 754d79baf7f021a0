<resources>
    <string name="app_name">Sydney Transit</string>
</resources>
