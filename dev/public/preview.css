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

/*
 * A compositor layer for each animated bone and sprite avoids a repaint per frame. In a scene, the
 * camera's first child is the place and its second the world of the avatars. With `[aria-hidden]` as
 * an ancestor in any selector, Chromium would restyle each screen and panel that the app hides.
 */
[role='img'] > div > div:first-child > div:nth-child(2) > div,
[role='img'] > div > div:first-child > div:first-child > div > div > div > div {
  will-change: transform, opacity;
  contain: layout;
}

/* A phone skips clipped views, but Chromium sorts them into layers on every frame. */
[aria-label='Drawer'][aria-hidden='true'] {
  visibility: hidden;
  transition: visibility 0s 500ms;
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

/*
 * react-native-web draws a Material 1 switch with a teal thumb. These rules give it a phone's look.
 * An unscoped `div:has()` would make Chromium restyle a whole screen whenever a view mounts.
 */
[role='switch'] > :last-child > div {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100% !important;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: #fff !important;
  }
  &:has(> :checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
