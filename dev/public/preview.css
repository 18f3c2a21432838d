html,
body,
#root {
  height: 100%;
  overflow: clip;
  background: #000;
  color-scheme: dark;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

/* A phone selects text only in inputs, and a mouse drag stands in for a swipe. */
body {
  user-select: none;
}

input,
textarea {
  outline: none;
}

/* A compositor layer for each animated bone and sprite avoids a repaint per frame. */
[data-testid='scene-place'] + [data-testid='stage'] > div,
[data-testid='scene-place'] > div > div > div > div,
[data-testid='solo-avatar'] > div > div {
  will-change: transform, opacity;
  contain: layout size style;
}

.system-layer {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  overflow: clip;
  background: none;
  color: #fff;
  pointer-events: none;
  font:
    15px/1.3 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

:where(.system-layer) {
  * {
    box-sizing: border-box;
  }
  h2,
  p {
    margin: 0;
  }
  button {
    padding: 0;
    border: 0;
    outline: none;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
    pointer-events: auto;
  }
  button:active {
    opacity: 0.6;
  }
}
