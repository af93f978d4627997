import { screen } from '@testing-library/react-native';

import { addPlace, addTheme, createTestApp } from '../support/factories';
import {
  openNewPlaceForm,
  openPlace,
  openPlaceForm,
  openTheme,
  openThemeForm,
} from '../support/navigation';
import { press, renderApp } from '../support/renderApp';

const FIELDS = { Terrace: 'toggle', Order: 'text', Price: 'number', Menu: 'link', Visit: 'date' };

const OPEN_BY_SCREEN_NAME = {
  Themes: () => {},
  Map: () => press('Map', 'tab'),
  Search: () => press('Search', 'tab'),
  Settings: () => press('Settings', 'tab'),
  'Theme editor': () => openThemeForm('Cafés'),
  'Theme places': () => openTheme('Cafés'),
  'the filter sheet': () => openTheme('Cafés').then(() => press('Filter')),
  'Place detail': () => openTheme('Cafés').then(() => openPlace('Fábrica')),
  'Place editor': () => openPlaceForm('Cafés', 'Fábrica'),
  'Location picker': () => openNewPlaceForm('Cafés').then(() => press('Search or drop a pin')),
};

/** Returns the role and label of each native view that handles a press. */
function listPressables() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && type !== 'TextInput' && props.onClick,
  ).map(({ props }) => ({
    role: props.role ?? props.accessibilityRole,
    label: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

test.each(Object.entries(OPEN_BY_SCREEN_NAME))(
  'every pressable on %s has a role and a label',
  async (_, openScreen) => {
    const app = await createTestApp();
    await addPlace(app, await addTheme(app, { fields: FIELDS }), {
      latitude: 38.7139,
      longitude: -9.1394,
      values: { Menu: 'https://example.com/menu', Visit: '2026-05-01' },
    });
    await renderApp(app.services);

    await openScreen();

    const pressables = listPressables();
    expect(pressables).not.toHaveLength(0);
    expect(pressables.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);
