/* The preview's page: the app's fonts, in a column the width of a phone. */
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

:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: light-dark(#e5e5ea, #000);
  overflow: hidden;
}
#root {
  display: flex;
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
}

.notification {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 50%;
  width: min(100% - 16px, 464px);
  transform: translateX(-50%);
}
.notification button {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #3a3a3c);
  box-shadow: 0 4px 24px #0005;
  color: light-dark(#111, #fff);
  font: 16px Inter-Regular;
  text-align: left;
  white-space: pre-line;
}
.notification strong {
  display: block;
  font: 16px Inter-SemiBold;
}

/* A browser scrolls a hidden overflow to reach what has focus; a phone never does. */
[data-testid='map-sheet'],
[data-testid='map-sheet'] > :last-child {
  overflow: clip !important;
}

/* A covered screen keeps its layout, as on a phone, so its map and sheet stay true. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* Without a GPU, Chromium skips the mirror image of what an opaque sheet covers on the map. */
[data-testid='map-sheet'] > :last-child {
  opacity: 0.999;
}
