<resources>
  <string name="widget_catwidget_label">窗邊的貓</string>
  <string name="widget_catwidget_description">你的貓坐在窗邊，點一下就能摸摸牠。</string>
</resources>