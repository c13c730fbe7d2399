import { render, screen } from '@testing-library/react-native';

import { SheetBackdrop, SheetProvider } from './SheetProvider';
import { Text } from './Text';

function ScreenWithSheet({ isOpen }) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {isOpen && <SheetBackdrop />}
    </SheetProvider>
  );
}

it('hides the screen from a screen reader while a sheet is open', () => {
  render(<ScreenWithSheet isOpen />);

  expect(screen.queryByText('Screen')).toBeNull();
});

it('exposes the screen again when the sheet closes', () => {
  render(<ScreenWithSheet isOpen />);

  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
