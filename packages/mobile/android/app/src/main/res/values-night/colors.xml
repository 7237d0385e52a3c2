<resources>
  <color name="splashscreen_background">#24254b</color>
</resources>