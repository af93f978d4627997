import { screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { press, renderApp } from '../support/renderApp';

async function openThemeEditor({ isPad, version }) {
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(isPad);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await renderApp();
  await press('Create your first theme');
}

const getTopProps = (type) => screen.UNSAFE_getAllByType(type).at(-1).props;
const getStatusBarStyles = () =>
  screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);

afterEach(() => jest.restoreAllMocks());

test('an editor is a sheet on an iPhone', async () => {
  await openThemeEditor({ isPad: false, version: '26.1' });

  expect(getTopProps(ScreenStackItem).stackPresentation).toBe('modal');
});

test('an editor fills the window on an iPad', async () => {
  await openThemeEditor({ isPad: true, version: '26.1' });

  expect(getTopProps(ScreenStackItem).stackPresentation).toBe('fullScreenModal');
});

test('the status bar turns light above a sheet before iOS 26', async () => {
  await openThemeEditor({ isPad: false, version: '18.6' });

  expect(getStatusBarStyles()).toContain('light-content');
});

test('the status bar stays dark above a sheet from iOS 26', async () => {
  await openThemeEditor({ isPad: false, version: '26.1' });

  expect(getStatusBarStyles()).not.toContain('light-content');
});
