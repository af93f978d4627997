import path from 'node:path';

import { openDevice } from '../scripts/support/openDevice.mjs';
import { captureScreen } from './captureScreen.mjs';

/** Drives one scene and writes its images. Returns the errors of the scene and of its pages. */
export async function runScene(
  preview,
  scene,
  { outputDirectory, viewport, fontScale, colorSchemes },
) {
  const { name, collection = 'sample', conditions, run } = scene;
  const errors = [];
  const devices = [];

  async function addDevice(options) {
    const device = await openDevice(preview, {
      viewport,
      fontScale,
      colorScheme: colorSchemes[0],
      errors,
      ...options,
    });
    devices.push(device);
    return device;
  }

  function capture(suffix) {
    const fileName = suffix ? `${name}-${suffix}` : name;
    return captureScreen(devices[0], path.join(outputDirectory, fileName), colorSchemes);
  }

  try {
    const device = await addDevice({ collection, conditions });
    const { identitySubject } = device;
    const openSecondDevice = (options) => addDevice({ identitySubject, ...options });
    await run?.({ ...device, capture, openSecondDevice });
    await capture();
  } catch (error) {
    errors.push(error.message);
    await devices[0]?.page.screenshot({ path: path.join(outputDirectory, `${name}-failed.png`) });
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
  return [...new Set(errors)];
}
