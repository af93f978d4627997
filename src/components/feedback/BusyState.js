import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { Button } from '../primitives/Button';
import { Spinner } from '../primitives/Spinner';
import { SPACING } from '../../design/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Shows a bar if `progress` is known, otherwise a spinner. */
export function BusyState({ icon = 'download-outline', title, message, progress, onCancel }) {
  useAnnouncement(title);

  return (
    <EmptyState icon={icon} title={title} message={message}>
      <View style={styles.indicator}>
        {progress === undefined ? (
          <Spinner label={title} />
        ) : (
          <ProgressBar label={title} progress={progress} />
        )}
      </View>
      {onCancel ? <Button label="Cancel" variant="outline" onPress={onCancel} /> : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { marginBottom: SPACING.xxl },
});
