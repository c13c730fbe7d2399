import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from './appDriver';

/** Reads the native props, because the role query and the matchers do not know Android's switch. */
export function getSwitchState(label) {
  const { value, on, disabled, enabled } = screen.getByLabelText(label).props;
  return { isOn: value ?? on, isDisabled: disabled ?? !enabled };
}

export async function setSwitch(label, isOn) {
  if (getSwitchState(label).isDisabled) throw new Error(`The switch "${label}" is disabled`);
  const element = screen.getByLabelText(label);
  await runAction(() => fireEvent(element, 'valueChange', isOn));
}
