<resources>
    <string name="app_name">BrazilianDrumMachine</string>
</resources>
