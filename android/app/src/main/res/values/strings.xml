<resources>
    <string name="app_name">Cambiata</string>
</resources>
