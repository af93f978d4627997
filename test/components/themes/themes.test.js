import { fireEvent, screen } from '@testing-library/react-native';

import { ThemeCard } from '../../../src/components/themes/ThemeCard';
import { ThemePickerSheet } from '../../../src/components/themes/ThemePickerSheet';
import { renderWithProviders } from '../../support/renderWithProviders';

const CAFES = { id: 'cafes', name: 'Cafés', icon: 'cafe', color: '#E8743A' };

test('a long press on a theme card opens its actions', async () => {
  const onMorePress = jest.fn();
  await renderWithProviders(
    <ThemeCard theme={CAFES} placeCount={1} photos={[]} onMorePress={onMorePress} />,
  );

  fireEvent(screen.getByRole('button', { name: 'Cafés, 1 place' }), 'longPress');

  expect(onMorePress).toHaveBeenCalledWith(CAFES);
});

describe('the theme picker with 500 themes', () => {
  const onSelect = jest.fn();
  const trips = Array.from({ length: 499 }, (_, index) => ({
    ...CAFES,
    id: `trip-${index}`,
    name: `Trip ${index}`,
  }));

  beforeEach(() =>
    renderWithProviders(
      <ThemePickerSheet
        isOpen
        themes={[...trips, CAFES]}
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    ),
  );

  test('mounts only the first page', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(30);
  });

  test('adds a page on request', () => {
    fireEvent.press(screen.getByText('Show more themes'));

    expect(screen.getAllByRole('radio')).toHaveLength(60);
  });

  test('finds the last theme regardless of case and accents', () => {
    fireEvent.changeText(screen.getByLabelText('Search themes'), 'cafes');
    fireEvent.press(screen.getByRole('radio'));

    expect(onSelect).toHaveBeenCalledWith(CAFES);
  });
});
