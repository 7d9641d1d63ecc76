<resources>
  <color name="splashscreen_background">#12352A</color>
  <color name="iconBackground">#12352A</color>
  <color name="colorPrimary">#145C3C</color>
</resources>