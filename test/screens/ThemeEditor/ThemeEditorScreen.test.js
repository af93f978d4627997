import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { addPlace, addTheme, createTestApp, getCollection } from '../../support/factories';
import { openThemeForm } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';

let app;

beforeEach(async () => {
  const storedApp = await createTestApp();
  const theme = await addTheme(storedApp, { fields: { Price: 'text', Website: 'link' } });
  await addPlace(storedApp, theme, { values: { Price: 'cheap' } });
  ({ app } = await renderApp(storedApp.services));
  await openThemeForm('Cafés');
});

const getTheme = () => getCollection(app).themes[0];
const listLabels = () => getTheme().fields.map(({ label }) => label);

async function changePriceToNumber() {
  await press('Price, Text');
  await press('Number', 'radio');
  await press('Done');
  await press('Save changes');
}

test('name, icon and colour are saved', async () => {
  await enterText('Name', ' Coffee ');
  await press('Star', 'radio');
  await press('Teal', 'radio');
  await press('Save changes');
  expect(getTheme()).toMatchObject({ name: 'Coffee', icon: 'star', color: '#6FB5A0' });
});

test('a blank name blocks the save', async () => {
  await enterText('Name', ' ');
  await press('Save changes');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('a label that another field has is refused', async () => {
  await press('Add field');
  await enterText('Label', 'price ');
  await press('Done');
  expect(screen.getByText('Each field needs its own label')).toBeOnTheScreen();
});

test('dragging reorders the fields', async () => {
  const [grid] = screen.UNSAFE_getAllByProps({ customHandle: true });
  await act(async () => grid.props.onDragEnd({ data: [...grid.props.data].reverse() }));
  await press('Save changes');
  expect(listLabels()).toEqual(['Website', 'Price']);
});

test('"Move down" reorders the fields without dragging', async () => {
  fireEvent(screen.getByRole('button', { name: 'Price, Text' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await press('Save changes');
  expect(listLabels()).toEqual(['Website', 'Price']);
});

test('a field without values is removed without a warning', async () => {
  await press('Remove Website');
  await press('Save changes');
  expect(listLabels()).toEqual(['Price']);
});

test('removing a field with values warns before it saves', async () => {
  await press('Remove Price');
  await press('Save changes');
  expect(screen.getByText('1 value in “Price” will no longer be shown.')).toBeOnTheScreen();
  expect(listLabels()).toEqual(['Price', 'Website']);
});

test('a removed field is gone after confirming the warning', async () => {
  await press('Remove Price');
  await press('Save changes');
  await press('Remove and save');
  expect(listLabels()).toEqual(['Website']);
});

test('a type change that would clear values warns before it saves', async () => {
  await changePriceToNumber();
  expect(screen.getByText(/1 value doesn’t fit the new type/)).toBeOnTheScreen();
  expect(getTheme().fields[0].type).toBe('text');
});

test('confirming the warning clears the values', async () => {
  await changePriceToNumber();
  await press('Clear and save');
  expect(getCollection(app).places[0].fieldValues).toMatchObject([{ value: null }]);
});

test('a new field keeps its label when the window is rotated', async () => {
  const portraitWindow = Dimensions.get('window');
  await press('Add field');
  await enterText('Label', 'Terrace?');

  act(() => Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }));
  act(() => Dimensions.set({ window: portraitWindow }));

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Terrace?');
});

test('closing with changes asks first', async () => {
  await enterText('Name', 'Coffee');
  await press('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed write keeps the form open with an error', async () => {
  app.services.keyValueStore.setWriteFailure(true);
  await enterText('Name', 'Coffee');
  await press('Save changes');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coffee');
});

test('Undo brings a deleted theme back with its places', async () => {
  await press('Delete theme');
  await press('Delete theme and 1 place');
  await screen.findByRole('button', { name: 'Create your first theme' });
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Cafés, 1 place' })).toBeOnTheScreen();
});
