import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const IDENTITY_SUBJECTS = ['collector-1', 'collector-2'];

/** By `mediaStoreName`. The remaining name, 'firestore', selects the production store. */
export const FILE_MEDIA_STORE_OPTIONS = {
  files: {},
  slowFiles: { delayMs: 5000 },
  failingFiles: { shouldFail: true },
};

/** The choices of the developer menu, which survive a reload. */
export const devSettingsStore = createStore(
  persist(() => ({ identitySubject: IDENTITY_SUBJECTS[0], mediaStoreName: 'firestore' }), {
    name: 'devSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
