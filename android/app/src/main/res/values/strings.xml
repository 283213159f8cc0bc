<resources>
    <string name="app_name">Rehang</string>
</resources>
