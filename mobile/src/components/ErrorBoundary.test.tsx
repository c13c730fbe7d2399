import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function FailingContent() {
  throw new Error('Injected render failure');
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

it('replaces a tree that throws with an error screen', () => {
  render(<FailingContent />, { wrapper: ErrorBoundary });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('mounts the tree again on "Try again"', () => {
  render(<FailingContent />, { wrapper: ErrorBoundary });
  screen.rerender(<Text>Content</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
