<resources>
  <string name="app_name">Baseball Strategy Analytics</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>