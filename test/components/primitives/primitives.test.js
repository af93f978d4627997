import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/primitives/Button';
import { ListItem } from '../../../src/components/primitives/ListItem';
import { Tile } from '../../../src/components/primitives/Tile';
import { Touchable } from '../../../src/components/primitives/Touchable';
import { renderWithProviders } from '../../support/renderWithProviders';

test('a control is at least 44 points in both directions', async () => {
  await renderWithProviders(<Touchable label="Edit" />);

  expect(screen.getByRole('button', { name: 'Edit' })).toHaveStyle({ minWidth: 44, minHeight: 44 });
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a list item without onPress is not a button', async () => {
  await renderWithProviders(<ListItem variant="value" overline="Terrace?" title="Yes" />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('a link item is named by its field and its value', async () => {
  await renderWithProviders(
    <ListItem variant="link" overline="Website" title="example.com" onPress={jest.fn()} />,
  );

  expect(screen.getByRole('link', { name: 'Website, example.com' })).toBeOnTheScreen();
});

test('a tile with a selection state is a radio option', async () => {
  await renderWithProviders(<Tile label="High" caption="2048 px" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'High, 2048 px' })).toBeChecked();
});
