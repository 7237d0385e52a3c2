<resources>
  <string name="widget_catwidget_label">窓辺の猫</string>
  <string name="widget_catwidget_description">窓辺に座るあなたの猫を、タップでなでられます。</string>
</resources>