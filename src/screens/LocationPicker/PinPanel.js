import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton } from '../../components/feedback/Skeleton';
import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { SHADOWS } from '../../design/colors';
import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { TYPOGRAPHY } from '../../design/typography';
import { useStyles } from '../../design/useStyles';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatCoordinates } from '../../domain/geo';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLowWindow } from '../../hooks/useIsLowWindow';
import { useServices } from '../../store/AppContext';

function describeAddress(pin, { isPending, error }) {
  if (pin.address) return pin.address;
  if (isPending) return null;
  return error ? getErrorMessage(error) : 'No address found';
}

/** `pin` and `lookup` are from `usePin`. */
export function PinPanel({ pin, lookup, isLocationDenied, onConfirm }) {
  const styles = useStyles(createStyles);
  const { hasMapTiles } = useServices().views;
  const isLowWindow = useIsLowWindow();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, LAYOUT.gutter);
  const addressText = pin && describeAddress(pin, lookup);
  useAnnouncement(addressText);

  function renderPin() {
    return (
      <>
        {addressText ? (
          <Text
            variant="subheading"
            color={pin.address ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {addressText}
          </Text>
        ) : (
          <Skeleton width="70%" height={TYPOGRAPHY.subheading.lineHeight} />
        )}
        <Text variant="label" color="textMuted">
          {formatCoordinates(pin)}
        </Text>
        {addressText && !pin.address ? (
          <Text variant="caption" color="textMuted">
            You can confirm the pin without an address.
          </Text>
        ) : null}
      </>
    );
  }

  function renderInstructions() {
    return (
      <>
        <Text variant="subheading">
          {hasMapTiles ? 'Press and hold the map to drop a pin' : 'Search above to place a pin'}
        </Text>
        <Text variant="caption" color="textMuted">
          {isLocationDenied
            ? 'Location access is off. You can still search, or paste coordinates or a map link.'
            : 'The search box also takes coordinates and map links.'}
        </Text>
      </>
    );
  }

  return (
    <View style={[styles.panel, isLowWindow && styles.lowPanel, { paddingBottom }]}>
      <View style={[styles.texts, isLowWindow && styles.filler]}>
        <Text variant="label" color="textMuted">
          {pin ? 'Pinned location' : 'No pin yet'}
        </Text>
        <View style={[styles.details, !isLowWindow && styles.reserved]}>
          {pin ? renderPin() : renderInstructions()}
        </View>
      </View>
      <Button label="Confirm location" disabled={!pin} onPress={onConfirm} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    panel: {
      gap: SPACING.xs,
      padding: LAYOUT.gutter,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
    lowPanel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xl,
      paddingTop: SPACING.lg,
    },
    texts: { gap: SPACING.xs },
    filler: { flex: 1 },
    details: { gap: SPACING.xxs },
    // Three lines fit in every state, so the map does not shift when an address arrives.
    reserved: { minHeight: 64, marginBottom: SPACING.sm },
  });
}
