import { fireEvent, screen } from '@testing-library/react-native';
import { Controller, useForm } from 'react-hook-form';
import { AccessibilityInfo, TextInput } from 'react-native';

import { DateField } from '../../../src/components/forms/DateField';
import { FormFooter } from '../../../src/components/forms/FormFooter';
import { SearchField } from '../../../src/components/forms/SearchField';
import { SegmentedControl } from '../../../src/components/forms/SegmentedControl';
import { StarRatingInput } from '../../../src/components/forms/StarRatingInput';
import { SwitchRow } from '../../../src/components/forms/SwitchRow';
import { TextField } from '../../../src/components/forms/TextField';
import { renderWithProviders } from '../../support/renderWithProviders';

const onChange = jest.fn();

beforeEach(() => jest.clearAllMocks());

describe('TextField', () => {
  function NameForm() {
    const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
    return (
      <>
        <Controller
          control={control}
          name="name"
          rules={{ required: 'Enter a name' }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <FormFooter label="Save" onPress={handleSubmit(onChange)} />
      </>
    );
  }

  test('receives focus when the form finds it invalid', async () => {
    await renderWithProviders(<NameForm />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Enter a name');

    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });

  test('announces its error', async () => {
    await renderWithProviders(<TextField label="Name" value="" error="Enter a name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
  });

  test('hides the counter below 80% of the limit', async () => {
    await renderWithProviders(<TextField label="Name" value="1234567" limit={10} />);

    expect(screen.queryByText('7/10')).toBeNull();
  });

  test('shows the counter from 80% of the limit', async () => {
    await renderWithProviders(<TextField label="Name" value="12345678" limit={10} />);

    expect(screen.getByText('8/10')).toBeOnTheScreen();
  });
});

describe('StarRatingInput', () => {
  function adjustRating(actionName) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }

  test('sets the pressed star', async () => {
    await renderWithProviders(<StarRatingInput value={0} onChange={onChange} />);

    fireEvent.press(screen.getByLabelText('4 stars'));

    expect(onChange).toHaveBeenCalledWith(4);
  });

  test('clears the rating when its current star is pressed', async () => {
    await renderWithProviders(<StarRatingInput value={4} onChange={onChange} />);

    fireEvent.press(screen.getByLabelText('4 stars'));

    expect(onChange).toHaveBeenCalledWith(0);
  });

  test('lets a screen reader adjust the rating', async () => {
    await renderWithProviders(<StarRatingInput value={3} onChange={onChange} />);

    adjustRating('increment');

    expect(onChange).toHaveBeenCalledWith(4);
  });

  test.each([
    [5, 'increment'],
    [0, 'decrement'],
  ])('stays at %i on %s', async (value, actionName) => {
    await renderWithProviders(<StarRatingInput value={value} onChange={onChange} />);

    adjustRating(actionName);

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('DateField', () => {
  async function openPicker() {
    await renderWithProviders(<DateField label="Visited" value={null} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Visited, Choose a date' }));
  }

  test('reports the confirmed date', async () => {
    await openPicker();

    fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-05-01');

    expect(onChange).toHaveBeenCalledWith('2026-05-01');
  });

  test.each(['confirm', 'cancel'])('closes the picker on %s', async (eventName) => {
    await openPicker();

    fireEvent(screen.getByTestId('date-picker'), eventName, '2026-05-01');

    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  test('formats the date in the locale', async () => {
    await renderWithProviders(
      <DateField label="Visited" value="2026-01-01" onChange={onChange} />,
      { locale: { languageTag: 'en-GB' } },
    );

    expect(screen.getByText('1 January 2026')).toBeOnTheScreen();
  });

  test('clears to null', async () => {
    await renderWithProviders(<DateField label="Visited" value="2026-01-01" onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear Visited' }));

    expect(onChange).toHaveBeenCalledWith(null);
  });
});

test('a switch without a value turns on', async () => {
  await renderWithProviders(<SwitchRow label="Terrace?" value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Terrace?', checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a segmented control reports the pressed segment', async () => {
  const options = [
    { value: 'edit', label: 'Edit' },
    { value: 'preview', label: 'Preview' },
  ];
  await renderWithProviders(
    <SegmentedControl options={options} value="edit" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('tab', { name: 'Preview', selected: false }));

  expect(onChange).toHaveBeenCalledWith('preview');
});

test('the clear button empties a search field', async () => {
  await renderWithProviders(
    <SearchField placeholder="Search" value="tea" onChangeText={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear text' }));

  expect(onChange).toHaveBeenCalledWith('');
});
