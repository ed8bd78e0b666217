<resources>
    <string name="app_name">Brazilian Drums</string>
</resources>
