<resources>
  <string name="widget_catwidget_label">窗边的猫</string>
  <string name="widget_catwidget_description">你的猫坐在窗边，点一下就能摸摸它。</string>
</resources>