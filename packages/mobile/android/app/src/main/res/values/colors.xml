<resources>
  <color name="splashscreen_background">#fbebcf</color>
  <color name="iconBackground">#5a90a0</color>
  <color name="colorPrimary">#023c69</color>
</resources>