/* Colours are the app's dark palette, set as variables by index.tsx. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('../../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Glyphs;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
  scrollbar-color: var(--track) transparent;
}
body {
  font:
    15px/20px Inter,
    system-ui,
    sans-serif;
  color: var(--text);
  background:
    radial-gradient(
      60% 80% at 22% 18%,
      color-mix(in srgb, var(--brand) 26%, transparent),
      transparent
    ),
    var(--ink, black);
}
main {
  --height: min(864px, 100dvh - 32px);
  display: flex;
  gap: clamp(24px, 5vw, 72px);
  align-items: center;
  justify-content: center;
  height: 100dvh;
}
.glyph {
  font: 20px/1 Glyphs;
  letter-spacing: 0;
}

.phone {
  position: relative;
  flex: none;
  width: 410px;
  height: var(--height);
  overflow: hidden;
  background: black;
  border: 10px solid black;
  border-radius: 52px;
  box-shadow:
    0 0 0 2px var(--track),
    0 32px 80px var(--scrim);
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
/* The camera and the home bar. */
.phone::before,
.phone::after {
  position: absolute;
  inset-inline: 0;
  margin: auto;
  content: '';
  border-radius: 99px;
  pointer-events: none;
}
.phone::before {
  top: 8px;
  width: 92px;
  height: 24px;
  background: black;
}
.phone::after {
  bottom: 7px;
  width: 124px;
  height: 5px;
  background: white;
  mix-blend-mode: difference;
}
.status-bar {
  position: absolute;
  inset: 11px 30px auto 40px;
  display: flex;
  justify-content: space-between;
  font-weight: 600;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar .glyph {
  margin-inline-start: 3px;
  font-size: 16px;
}

.console {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 560px;
  height: var(--height);
  overflow-y: auto;
}
.console h1 {
  display: flex;
  gap: 12px;
  align-items: center;
  font-size: 32px;
  font-weight: 400;
  line-height: 44px;
  letter-spacing: -0.03em;
}
.console header p {
  margin-block: 4px;
  color: var(--muted);
}
.console-tab {
  display: none;
}

@media (width < 1020px) {
  .console {
    position: fixed;
    inset: 0 0 0 auto;
    max-width: 100%;
    height: auto;
    padding: 40px 16px 16px;
    background: var(--ink);
  }
  .console[data-in-front='false'] {
    display: none;
  }
  .console-tab {
    position: fixed;
    top: 4px;
    inset-inline-end: 8px;
    display: flex;
    min-height: 28px;
    padding-inline: 10px;
    font-size: 12px;
  }
}

@media (width < 700px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .phone::before,
  .phone::after,
  .status-bar {
    display: none;
  }
}
