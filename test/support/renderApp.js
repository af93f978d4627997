import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { AppContext } from '../../src/store/AppContext';
import { createFakeServices } from './createFakeServices';

/**
 * Renders the whole app and waits until its collection has loaded or failed to. To start from
 * stored data, arrange it with `createTestApp` and pass that app's `services`.
 * Resolves with the render result, the running `app` and its `services`.
 */
export async function renderApp(serviceOverrides) {
  // The whole app runs on real timers and I/O, so it also updates between the steps of a test.
  // Testing Library still switches act() on for its own calls.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const services = createFakeServices(serviceOverrides);
  const onApp = jest.fn();

  const view = render(
    <App services={services}>
      <AppContext.Consumer>{onApp}</AppContext.Consumer>
    </App>,
  );
  await waitFor(() => expect(onApp).toHaveBeenCalled());
  const [app] = onApp.mock.lastCall;
  await waitFor(() => expect(app.collectionStore.getState().status).not.toBe('loading'));
  await flushUpdates();
  return { ...view, app, services };
}

/** Lets the promises that are already under way settle, and renders their results. */
export function flushUpdates() {
  return act(async () => {});
}

/** Presses the control named `name` as soon as it is on the screen. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
