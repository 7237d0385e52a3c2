<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background>
    <color android:color="#5a90a0" />
  </background>
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
