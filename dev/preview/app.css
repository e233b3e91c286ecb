/* Makes the browser behave as a phone does. */
html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
input,
textarea,
div[tabindex='0']:not([role]) {
  outline: none;
}
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context measures this probe: give it a status bar and a home bar. */
body > div[style*='safe-area-inset'] {
  padding: 36px 0 20px !important;
}

/* A switch keeps its white thumb when it is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
[aria-modal],
[aria-modal] [aria-label]:empty {
  outline: none;
}

/* Weight comes with the font's name, but axe needs to know which text is bold. */
[style*='-Bold'] {
  font-weight: bold !important;
  font-synthesis: none;
}
