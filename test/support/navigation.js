import { press, renderApp } from './renderApp';

function createLabelPattern(name) {
  return new RegExp(`^${name}, `);
}

export function openTheme(name) {
  return press(createLabelPattern(name));
}

/** Opens Place detail from a list that shows the place. */
export function openPlace(name) {
  return press(createLabelPattern(name));
}

export async function openNewPlaceForm(themeName) {
  await openTheme(themeName);
  await press('Add place');
}

export async function openPlaceForm(themeName, placeName) {
  await openTheme(themeName);
  await openPlace(placeName);
  await press('Edit');
}

export async function openThemeForm(themeName) {
  await press(`More actions for ${themeName}`);
  await press('Edit theme');
}

/** Renders the app like `renderApp`, and selects the tab `tabName`. */
export async function renderTab(tabName, serviceOverrides) {
  const view = await renderApp(serviceOverrides);
  await press(tabName, 'tab');
  return view;
}
