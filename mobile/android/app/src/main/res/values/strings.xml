<resources>
  <string name="app_name">Poppet</string>
</resources>