@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  display: flex;
  overflow: hidden;
  background: #26262b;
}

/* The body is the phone: its transform keeps fixed sheets and dialogs inside it. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: clip;
  transform: translate(0);
  background: #131313;
}
#app {
  display: flex;
  height: 100%;
}

#panel {
  position: fixed;
  top: 30%;
  right: 0;
  display: flex;
  align-items: start;
  font: 14px/20px Inter-Regular;
  color: #fff;
}
#panel > button {
  width: 10px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #fff4;
  cursor: pointer;
}
#panel > div {
  display: none;
  gap: 8px;
  width: 200px;
  max-height: 60vh;
  overflow: auto;
  padding: 16px;
  border-radius: 16px;
  background: #1a1a1a;
  box-shadow: 0 8px 24px #0008;
}
#panel > [aria-expanded='true'] + div {
  display: grid;
}
#panel label {
  display: grid;
  gap: 4px;
}
#panel div :is(button, select) {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: #353535;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* With room to spare, the app gets a phone-sized frame and the panel stands beside it. */
@media (min-width: 960px) and (orientation: landscape) {
  body {
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 32px;
    box-shadow: 0 0 0 6px #000;
  }
  #panel {
    top: 24px;
    right: auto;
    left: calc(50% + 228px);
  }
  #panel > button {
    display: none;
  }
  #panel > div {
    display: grid;
    max-height: 85vh;
  }
}
