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
