import { useStore } from 'zustand';

import { useToast } from '../../src/components/feedback/ToastContext';
import { RadioRow } from '../../src/components/forms/RadioRow';
import { Text } from '../../src/components/primitives/Text';
import { SPACING } from '../../src/design/spacing';
import { useApp } from '../../src/store/AppContext';
import { turnOnSync } from '../../src/store/syncActions';
import { IDENTITY_SUBJECTS, devSettingsStore } from '../devSettingsStore';

const MEDIA_STORE_LABELS = {
  firestore: 'Firestore, as in production',
  files: 'File system',
  slowFiles: 'File system, slow',
  failingFiles: 'File system, failing',
};

export function CloudSettings() {
  const app = useApp();
  const toast = useToast();
  const { identitySubject, mediaStoreName } = useStore(devSettingsStore);

  function switchIdentity(subject) {
    devSettingsStore.setState({ identitySubject: subject });
    turnOnSync(app).catch(toast.showError);
  }

  return (
    <>
      <Text variant="label" color="textMuted" style={headingStyle}>
        Test identity
      </Text>
      {IDENTITY_SUBJECTS.map((subject) => (
        <RadioRow
          key={subject}
          label={subject}
          isSelected={subject === identitySubject}
          onPress={() => switchIdentity(subject)}
        />
      ))}
      <Text variant="label" color="textMuted" style={headingStyle}>
        Media store
      </Text>
      {Object.entries(MEDIA_STORE_LABELS).map(([name, label]) => (
        <RadioRow
          key={name}
          label={label}
          isSelected={name === mediaStoreName}
          onPress={() => devSettingsStore.setState({ mediaStoreName: name })}
        />
      ))}
    </>
  );
}

const headingStyle = { marginTop: SPACING.xxl };
