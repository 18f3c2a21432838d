<resources>
  <color name="accent">#6C63FF</color>
  <color name="screen_background">#000000</color>
</resources>
