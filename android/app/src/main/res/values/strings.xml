<resources>
    <string name="app_name">Deckle</string>
</resources>
