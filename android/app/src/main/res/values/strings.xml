<resources>
    <string name="app_name">Salejot</string>
</resources>
