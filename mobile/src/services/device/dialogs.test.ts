import { Alert } from 'react-native';

import { dialogs } from './dialogs';

const REQUEST = {
  title: 'Discard?',
  message: 'Edits are lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  isDestructive: true,
};
const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();

it('shows a cancel and a destructive button', () => {
  dialogs.requestConfirmation(REQUEST);

  expect(alertSpy.mock.lastCall).toMatchObject([
    'Discard?',
    'Edits are lost.',
    [
      { text: 'Keep', style: 'cancel' },
      { text: 'Discard', style: 'destructive' },
    ],
    { cancelable: true },
  ]);
});

it.each([
  ['confirm', true, (buttons) => buttons[1].onPress()],
  ['cancel', false, (buttons) => buttons[0].onPress()],
  ['dismiss', false, (_, options) => options.onDismiss()],
])('%s resolves to %s', async (_, expected, closeAlert) => {
  const confirmation = dialogs.requestConfirmation(REQUEST);

  closeAlert(...alertSpy.mock.lastCall.slice(2));

  expect(await confirmation).toBe(expected);
});
