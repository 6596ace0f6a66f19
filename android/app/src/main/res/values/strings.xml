<resources>
    <string name="app_name">Smart Companion</string>
</resources>
