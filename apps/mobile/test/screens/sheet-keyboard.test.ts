import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TRANSITION_MS } from '../../src/ui/tokens';
import { renderSignedInApp } from '../render-app';
import { advanceTime, pressButton } from '../user-actions';

async function pressScrim({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  await fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }));
  await advanceTime(2 * TRANSITION_MS);
}

beforeEach(async () => {
  await renderSignedInApp();
  await pressButton('Filters');
});

it('dismisses the keyboard when a sheet opens', () => {
  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});

it('dismisses only the keyboard on a tap outside the sheet while typing', async () => {
  jest.mocked(KeyboardController.dismiss).mockClear();

  await pressScrim({ isKeyboardVisible: true });

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});

it('closes the sheet on a tap outside it when the keyboard is hidden', async () => {
  await pressScrim({ isKeyboardVisible: false });

  expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull();
});
