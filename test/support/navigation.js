import { press } from './renderApp';

function startingWith(name) {
  return new RegExp(`^${name}, `);
}

export function openTheme(name) {
  return press(startingWith(name));
}

/** Opens Place detail from a list that shows the place. */
export function openPlace(name) {
  return press(startingWith(name));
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
