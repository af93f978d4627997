import { randomUUID } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';

import { renderPdf } from './browser.mjs';
import { createDeviceActions } from './deviceActions.mjs';
import { EMULATOR_PORTS } from './emulators.mjs';

const ACTION_TIMEOUT_MS = 15000;
const BUNDLE_TIMEOUT_MS = 180000;
const LAUNCH_TIMEOUT_MS = 30000;
const SYNC_TIMEOUT_MS = 90000;

// Rossio, in Lisbon, near several of the sample places.
const USER_POSITION = { latitude: 38.7139, longitude: -9.1394 };

function isEmulatorUrl({ port }) {
  return Object.values(EMULATOR_PORTS).includes(Number(port));
}

function getSafeAreaInsets({ width, height }) {
  if (height < 500) return { top: 0, bottom: 21, left: 47, right: 47 };
  if (width >= 700) return { top: 24, bottom: 20 };
  return height >= 800 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

/** Runs in the page, both before each load and at once. */
function applyConditions(changes) {
  const wasOnline = navigator.onLine;
  const conditions = Object.assign((window.previewConditions ??= {}), changes);
  Object.defineProperty(navigator, 'onLine', { value: !conditions.offline, configurable: true });
  if (navigator.onLine !== wasOnline)
    window.dispatchEvent(new Event(wasOnline ? 'offline' : 'online'));
}

async function createContext(browser, { viewport, fontScale, colorScheme, location }) {
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    isMobile: fontScale !== 1,
    locale: 'en-IE',
    timezoneId: 'Europe/Lisbon',
    geolocation: USER_POSITION,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Granting a list of permissions denies all others.
  if (location !== 'undetermined')
    await context.grantPermissions(location === 'granted' ? ['geolocation'] : []);
  // An edit to the source must not reload a running script's page.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.exposeFunction('renderPdf', async (html, paperSize) => [
    ...(await renderPdf(browser, html, paperSize)),
  ]);
  return context;
}

/** Metro answers with the build error in place of the bundle. */
function readBundleError(page) {
  return page.evaluate(async () => {
    const response = await fetch(document.querySelector('script[src]').src);
    return response.ok ? 'The bundle did not start' : (await response.json()).message;
  });
}

function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs each refused request. The app reports those that matter to the user.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
  });
}

/**
 * Launches the app in a new browser profile, and returns the object that drives it. Devices with
 * the same `identitySubject` sync with each other. docs/development.md lists the options.
 */
export async function openDevice(preview, options = {}) {
  const {
    viewport = { width: 390, height: 844 },
    fontScale = 1,
    colorScheme = 'light',
    collection = 'empty',
    identitySubject = randomUUID(),
    errors = [],
    conditions: {
      location = 'granted',
      signedOut = false,
      noMapTiles = false,
      mediaStore = 'firestore',
      ...faults
    } = {},
  } = options;

  const context = await createContext(preview.browser, {
    viewport,
    fontScale,
    colorScheme,
    location,
  });
  const page = await context.newPage();
  const safeAreaInsets = getSafeAreaInsets(viewport);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  collectErrors(page, errors);

  async function setConditions(changes) {
    if (changes.offline) await context.route(isEmulatorUrl, (route) => route.abort());
    if (changes.offline === false) await context.unroute(isEmulatorUrl);
    await context.addInitScript(applyConditions, changes);
    await page.evaluate(applyConditions, changes);
  }

  async function launchApp() {
    await page.goto(preview.url, { timeout: BUNDLE_TIMEOUT_MS });
    if (!(await page.evaluate(() => 'expo' in window)))
      throw new Error(stripVTControlCharacters(await readBundleError(page)));
    await page.waitForFunction(() => window.preview?.hasLoaded(), null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  async function waitUntilSynced() {
    await page.waitForFunction(() => window.preview.isSynced(), null, { timeout: SYNC_TIMEOUT_MS });
  }

  try {
    await setConditions({ isAutomated: true, identitySubject, signedOut, noMapTiles, fontScale });
    await launchApp();
    if (collection !== 'empty')
      await page.evaluate((name) => window.preview.loadCollection(name), collection);
    if (!signedOut) await waitUntilSynced();
    await setConditions(faults);
    await page.evaluate((name) => window.preview.selectMediaStore(name), mediaStore);
    if (faults.failStorageReads) await launchApp();
  } catch (error) {
    await context.close();
    throw error;
  }

  return {
    page,
    errors,
    identitySubject,
    safeAreaInsets,
    setConditions,
    relaunch: launchApp,
    waitUntilSynced,
    close: () => context.close(),
    ...createDeviceActions(page),
  };
}
