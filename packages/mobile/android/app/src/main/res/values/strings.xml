<resources>
  <string name="app_name">Pawchime</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="widget_catwidget_label">Window seat</string>
  <string name="widget_catwidget_description">Your cat sits in the window. Tap to pet it.</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>