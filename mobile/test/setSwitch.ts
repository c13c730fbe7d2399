import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from './appDriver';

export async function setSwitch(name, isOn) {
  const element = screen.getByRole('switch', { name });
  await runAction(() => fireEvent(element, 'valueChange', isOn));
}
