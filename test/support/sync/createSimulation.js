import { millisecondsInDay } from 'date-fns/constants';

import { turnOnSync } from '../../../src/store/syncActions';
import { addPlace, addTheme } from '../factories';
import { createFakeServices } from '../createFakeServices';
import { createFakeCloudServer } from '../fakes/createFakeCloudServer';
import { createFakeCloudServices } from '../fakes/createFakeCloudServices';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeIdentity } from '../fakes/createFakeIdentity';
import { createManualClock } from '../fakes/createManualClock';
import { launchApp, stopApp } from './devices';

export const UID = 'collector';

/** Devices that share a fake cloud and a manual clock. */
export function createSimulation() {
  const clock = createManualClock();
  const server = createFakeCloudServer({ now: clock.now });

  /** Lets all work finish that waits for no timeout and no retry. */
  const settle = () => clock.advanceTime(100);

  function createServices({ clockOffsetMs = 0, awaitLatency, ...overrides } = {}) {
    const files = overrides.files ?? createFakeFiles();
    return createFakeServices({
      files,
      clock: { ...clock, now: () => clock.now() + clockOffsetMs },
      identity: createFakeIdentity(UID),
      ...createFakeCloudServices({ files, server, awaitLatency }),
      ...overrides,
    });
  }

  async function launchDevice(services) {
    const app = await launchApp(services);
    await settle();
    return app;
  }

  const startSignedOutDevice = (options) => launchDevice(createServices(options));

  async function signIn(app) {
    await turnOnSync(app);
    await settle();
  }

  async function startDevice(options) {
    const app = await startSignedOutDevice(options);
    await signIn(app);
    return app;
  }

  return {
    clock,
    server,
    settle,
    signIn,
    createServices,
    launchDevice,
    startSignedOutDevice,
    startDevice,

    /** Two signed-in devices that both have a theme with a text field, and a place with a value. */
    async startSyncedPair() {
      const phone = await startDevice();
      const tablet = await startDevice();
      const theme = await addTheme(phone, { fields: { Order: 'text' } });
      const place = await addPlace(phone, theme, { values: { Order: 'Flat white' } });
      await settle();
      return { phone, tablet, theme, place };
    },

    /** Resolves with the new app, which runs on the storage of the stopped one. */
    restartDevice(app) {
      stopApp(app);
      return launchDevice(app.services);
    },

    async setOnline(app, isOnline) {
      app.services.network.setOnline(isOnline);
      await settle();
    },

    async enterForeground(app) {
      app.services.lifecycle.setForeground(true);
      await settle();
    },

    skipDays: (dayCount) => clock.setTime(clock.now() + dayCount * millisecondsInDay),
  };
}
