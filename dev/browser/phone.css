@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  font-family: system-ui, sans-serif;
}

/* The transform keeps fixed layers, such as the app's sheets, inside the phone. */
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  transform: translateZ(0);
}

#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/*
 * As on a phone, a hidden screen keeps its size. A list whose rows all measured
 * zero would draw every one of them, and lose its place.
 */
#phone [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#d9e1e8, #1b252e);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #05080a, 0 16px 48px #0006;
  }
}

.notifications {
  flex: none;
  display: grid;
  gap: 6px;
  max-height: 84px;
  padding: 8px;
  overflow-y: auto;
  background: #05080a;
}

.notifications button {
  display: grid;
  gap: 2px;
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: #2a3743;
  color: #fff;
  font: 14px system-ui, sans-serif;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.date-picker {
  padding: 20px;
  border: 0;
  border-radius: 16px;
}

.date-picker label {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
}

.date-picker :is(input, button) {
  min-width: 100px;
  min-height: 44px;
  font: inherit;
}
