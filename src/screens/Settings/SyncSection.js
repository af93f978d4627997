import { StyleSheet } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Section } from '../../components/primitives/Section';
import { SPACING } from '../../design/spacing';
import { useSync } from '../../store/syncStore';
import { AccountChoiceDialog } from './AccountChoiceDialog';
import { RejectedRecords } from './RejectedRecords';
import { SignInPrompt } from './SignInPrompt';
import { SyncStatus } from './SyncStatus';

export function SyncSection() {
  const isSignedIn = useSync((sync) => sync.isSignedIn);

  return (
    <Section title="Sync" titleVariant="label" style={styles.section}>
      <Card style={styles.card}>
        <SyncStatus />
        {isSignedIn ? <RejectedRecords /> : <SignInPrompt />}
      </Card>
      <AccountChoiceDialog />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xxs },
  card: { gap: SPACING.lg },
});
