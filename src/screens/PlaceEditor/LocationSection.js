import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Section } from '../../components/primitives/Section';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatCoordinates, hasLocation } from '../../domain/geo';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp, useLocation } from '../../store/AppContext';
import { requestCurrentPosition } from '../../store/locationStore';
import { PinMap } from './PinMap';
import { useFormLocation } from './useFormLocation';
import { useFormTheme } from './useFormTheme';

export function LocationSection({ initialPosition, pickedLocation }) {
  const app = useApp();
  const navigation = useNavigation();
  const isDenied = useLocation(({ permission }) => permission === 'denied');
  const { location, movePin, removeLocation } = useFormLocation(initialPosition, pickedLocation);
  const { theme } = useFormTheme();
  const { runningTaskName, runTask } = useExclusiveTask();
  const isLocated = hasLocation(location);

  async function pinCurrentPosition() {
    const position = await requestCurrentPosition(app);
    if (position) movePin(position);
  }

  function openPicker() {
    const params = isLocated ? { location } : { location: null, query: location.address };
    navigation.navigate('LocationPicker', { ...params, themeId: theme.id });
  }

  return (
    <Section
      title="Location"
      titleVariant="subheading"
      trailing={
        isLocated || location.address ? (
          <Button
            label="Remove location"
            variant="text"
            size="small"
            onPress={removeLocation}
            style={styles.removeButton}
          />
        ) : null
      }
    >
      {isLocated ? (
        <PinMap
          latitude={location.latitude}
          longitude={location.longitude}
          theme={theme}
          onPinMove={movePin}
        />
      ) : null}
      {isLocated || location.address ? (
        <View style={styles.texts}>
          {location.address ? <Text>{location.address}</Text> : null}
          <Text variant="label" color="textMuted">
            {isLocated ? formatCoordinates(location) : 'No pin yet'}
          </Text>
        </View>
      ) : null}
      <View style={styles.buttons}>
        <Button
          label="Use current location"
          icon="navigate-outline"
          variant="outline"
          size="small"
          disabled={isDenied}
          isLoading={runningTaskName === 'locate'}
          onPress={() => runTask('locate', pinCurrentPosition)}
          style={styles.button}
        />
        <Button
          label="Search or drop a pin"
          icon="search-outline"
          variant="outline"
          size="small"
          onPress={openPicker}
          style={styles.button}
        />
      </View>
      {isDenied ? (
        <View style={styles.explanation}>
          <Text variant="caption" color="textMuted" style={styles.explanationText}>
            Location access is off. You can still search or drop a pin.
          </Text>
          <Button
            label="Open settings"
            variant="text"
            size="small"
            onPress={() => app.services.links.openSystemSettings()}
          />
        </View>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginVertical: -SPACING.md },
  texts: { gap: SPACING.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  explanationText: { flex: 1 },
});
