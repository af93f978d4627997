import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useFocusedInputScroll } from '../../../src/components/overlays/useFocusedInputScroll';

/** Opens the keyboard for a 48 pt input at `inputY` in a panel that shrinks to 400 pt. */
function openKeyboard(inputY) {
  const scrollView = { scrollTo: jest.fn() };
  const input = { measureLayout: (_, onMeasure) => onMeasure(0, inputY, 200, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  useKeyboardState.mockImplementation((select) => select({ height: 300 }));

  const { scrollProps } = renderHook(useFocusedInputScroll).result.current;
  scrollProps.ref.current = scrollView;
  scrollProps.onLayout({ nativeEvent: { layout: { height: 400 } } });
  jest.runAllTimers();
  return scrollView;
}

beforeEach(() => jest.useFakeTimers());

test('scrolls to an input that the smaller panel hides', () => {
  expect(openKeyboard(600).scrollTo).toHaveBeenCalledWith({ y: 280 });
});

test('does not scroll when the input fits', () => {
  expect(openKeyboard(100).scrollTo).not.toHaveBeenCalled();
});
