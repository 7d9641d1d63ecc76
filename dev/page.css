@font-face {
  font-family: 'Barlow-Medium';
  src: url('../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: 'Barlow-Bold';
  src: url('../assets/fonts/Barlow-Bold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* Two quick taps on a pad are two pitches, not a zoom. */
  touch-action: manipulation;
}

#root {
  display: flex;
  flex-direction: column;
}

[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

#printed-page {
  position: fixed;
  top: 0;
  width: 0;
  height: 0;
  border: 0;
  visibility: hidden;
}

#toasts {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 4px) 12px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  max-width: 560px;
  padding: 6px 16px;
  border: 1px solid #ffffff;
  border-radius: 8px;
  background: #12352a;
  color: #ffffff;
  font: 16px/22px 'Barlow-SemiBold';
  overflow-wrap: anywhere;
}

.toast.error {
  background: #a62f1c;
}

.day-picker {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid;
  border-radius: 8px;
  font: 17px 'Barlow-Medium';
}

.notice {
  flex: 1;
  align-content: center;
  padding: 24px;
  background: #12352a;
  color: #ffffff;
  font: 18px 'Barlow-Medium';
  text-align: center;
}

.notice h1 {
  margin: 0;
  color: #ffc53d;
  font: 36px 'BarlowCondensed-Bold';
}
