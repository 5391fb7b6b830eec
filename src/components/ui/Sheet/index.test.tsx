import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetProvider } from '../SheetProvider';

import { Sheet } from '.';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

beforeEach(() => useIsFocused.mockReturnValue(true));

function buildScreen(openTitles: string[]) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <SheetProvider>
        <Text>Screen</Text>
        {['First', 'Second'].map((title) => (
          <Sheet
            key={title}
            title={title}
            isOpen={openTitles.includes(title)}
            onClose={jest.fn()}
          />
        ))}
      </SheetProvider>
    </SafeAreaInsetsContext>
  );
}

// Queries skip the elements that a screen reader cannot reach.
describe('a screen reader', () => {
  test('it reaches an open sheet but not the screen behind it', () => {
    render(buildScreen(['First']));

    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.queryByText('Screen')).toBeNull();
  });

  test('it reaches the screen again after the sheet closes', () => {
    render(buildScreen(['First']));

    screen.rerender(buildScreen([]));

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });

  test('it does not reach the screen while one of two sheets remains', () => {
    render(buildScreen(['First', 'Second']));

    screen.rerender(buildScreen(['Second']));

    expect(screen.queryByText('Screen')).toBeNull();
  });

  test('it reaches the navigator while another screen covers the owner of the sheet', () => {
    render(buildScreen(['First']));
    useIsFocused.mockReturnValue(false);

    screen.rerender(buildScreen(['First']));

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });
});

describe('a tap outside the sheet', () => {
  function renderBackdrop(keyboardState: { isVisible: boolean }) {
    useKeyboardState.mockImplementation((select) => select(keyboardState));
    render(buildScreen(['First']));
    return screen.UNSAFE_getByType(BottomSheetBackdrop).props;
  }

  test('without a keyboard it closes the sheet', () => {
    expect(renderBackdrop({ isVisible: false }).pressBehavior).toBe('close');
  });

  test('with a keyboard it closes only the keyboard', () => {
    const { pressBehavior, onPress } = renderBackdrop({ isVisible: true });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    onPress?.();

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(pressBehavior).toBe(0);
  });
});
