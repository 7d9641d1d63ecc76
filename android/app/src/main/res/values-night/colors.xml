<resources>
  <color name="colorPrimary">#5CCB8F</color>
</resources>
