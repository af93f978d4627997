import { StyleSheet, View } from 'react-native';

import { useToast } from '../../components/feedback/ToastContext';
import { LocateButton } from '../../components/maps/LocateButton';
import { IconButton } from '../../components/primitives/IconButton';
import { useServices } from '../../store/AppContext';

export function MapButtons({ hasPins, onLocate, onFit }) {
  const { links } = useServices();
  const toast = useToast();

  function explainDenial() {
    toast.showInfo('Location access is off.', {
      action: { label: 'Open settings', onPress: () => links.openSystemSettings() },
    });
  }

  return (
    <View style={styles.buttons}>
      <LocateButton label="Show my location" onLocate={onLocate} onDeny={explainDenial} />
      {hasPins ? (
        <IconButton icon="scan-outline" variant="floating" label="Fit all pins" onPress={onFit} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
});
