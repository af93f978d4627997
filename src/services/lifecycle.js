import { AppState } from 'react-native';

// iOS is 'inactive' under a system dialog or Control Center, while the app is still visible.
const isForegroundState = (appState) => appState !== 'background';

export const lifecycle = {
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (isForegroundState(appState) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
