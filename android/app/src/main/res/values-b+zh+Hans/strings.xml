<resources>
    <string name="app_name">智能伙伴</string>
</resources>
