<resources>
  <string name="widget_catwidget_label">Window seat</string>
  <string name="widget_catwidget_description">Your cat sits in the window. Tap to pet it.</string>
</resources>