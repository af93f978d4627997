import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '../../../src/services/views/AndroidDatePicker';
import { IosDatePicker } from '../../../src/services/views/IosDatePicker';
import { describePlatform } from '../../support/describePlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2026, 11, 31, 23, 30);
const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describePlatform('ios', () => {
  const getCalendarProps = () => screen.UNSAFE_getByType(DateTimePicker).props;
  const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

  test('shows the value as a local date', () => {
    render(<IosDatePicker value="2026-05-01" {...handlers} />);

    expect(getCalendarProps().value).toEqual(new Date(2026, 4, 1));
  });

  test('confirms the selected day on Done', () => {
    render(<IosDatePicker value="2026-05-01" {...handlers} />);

    act(() => getCalendarProps().onValueChange({}, LATE_EVENING));
    pressButton('Done');

    expect(handlers.onConfirm.mock.calls).toEqual([['2026-12-31']]);
  });

  test('confirms today, which is preselected, without a change', () => {
    jest.useFakeTimers({ now: LATE_EVENING });
    render(<IosDatePicker value={null} {...handlers} />);

    pressButton('Done');

    expect(handlers.onConfirm).toHaveBeenCalledWith('2026-12-31');
  });

  test('cancels on Cancel', () => {
    render(<IosDatePicker value={null} {...handlers} />);

    pressButton('Cancel');

    expect(handlers.onCancel).toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    render(<AndroidDatePicker value="2026-05-01" {...handlers} />);
  });

  test('opens the dialog on the value as a local date', () => {
    expect(getDialogOptions().value).toEqual(new Date(2026, 4, 1));
  });

  test('confirms the selected day', () => {
    getDialogOptions().onValueChange({}, LATE_EVENING);

    expect(handlers.onConfirm).toHaveBeenCalledWith('2026-12-31');
  });

  test('cancels when the dialog is dismissed', () => {
    getDialogOptions().onDismiss();

    expect(handlers.onCancel).toHaveBeenCalled();
  });

  test('does not reopen the dialog when its handlers change', () => {
    screen.rerender(<AndroidDatePicker value="2026-05-01" onConfirm={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
