<resources>
    <string name="app_name">Truebite</string>
</resources>
