/* react-native-web ignores `thumbColor` on an active Switch, and draws it smaller than a phone does. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;

  > div:first-child {
    height: 100%;
    border-radius: 14px !important;
  }

  > div:nth-child(2) {
    width: 22px !important;
    height: 22px !important;
    margin: 3px !important;
    background-color: #fff !important;
  }

  &:has(> :checked) > div:nth-child(2) {
    margin-left: -25px !important;
  }

  &:has(> :disabled) {
    opacity: 0.5;
  }
}

/* A phone draws no focus ring inside a field's own outline. */
input,
textarea {
  outline: none;
}

/* In a browser, a gesture handler blocks the scrolling that starts on a chart. */
[role='slider'] div {
  touch-action: pan-y !important;
}

#notification-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1;
  display: grid;
  gap: 8px;
  max-width: 414px;
  margin-inline: auto;
}

#notification-banners button {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, CanvasText 12%, Canvas);
  border-radius: 20px;
  background: color-mix(in srgb, white 12%, Canvas);
  box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
  color: CanvasText;
  font:
    14px/20px Inter_400Regular,
    system-ui;
  text-align: left;
  cursor: pointer;
}

#notification-banners small {
  font-size: 12px;
  opacity: 0.7;
}

#notification-banners strong {
  font:
    14px/20px Inter_600SemiBold,
    system-ui;
}

/* A desktop window shows the app at a phone's width. */
@media (min-width: 500px) {
  #root {
    max-width: 430px;
    margin-inline: auto;
    overflow: hidden;
    box-shadow: 0 0 0 1px rgb(133 145 163 / 30%);
  }
}
