import { StyleSheet, View } from 'react-native';

import { PlacePhoto } from '../../components/places/PlacePhoto';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { Spinner } from '../../components/primitives/Spinner';
import { Text } from '../../components/primitives/Text';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useFormTheme } from './useFormTheme';

const CONTROL_INSET = 10;

export function PhotoPreview({ photo, isProcessing, onReplace, onRemove }) {
  const styles = useStyles(createStyles);
  const { theme } = useFormTheme();

  return (
    <View style={styles.frame}>
      {/* Until the first photo is ready, the theme's icon would show through the spinner. */}
      {isProcessing && !photo ? null : (
        <PlacePhoto
          photo={photo}
          theme={theme}
          resolution="full"
          iconSize={48}
          style={styles.photo}
        />
      )}
      {isProcessing ? (
        <View style={styles.overlay}>
          <Spinner color="onImage" label="Preparing the photo" />
          <Text aria-hidden variant="chip" color="onImage">
            Preparing the photo…
          </Text>
        </View>
      ) : (
        <>
          <IconButton
            icon="close"
            label="Remove photo"
            variant="overlay"
            onPress={onRemove}
            style={styles.removeButton}
          />
          <Button
            label="Replace"
            accessibilityLabel="Replace photo"
            icon="camera-outline"
            variant="overlay"
            size="small"
            onPress={onReplace}
            style={styles.replaceButton}
          />
        </>
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    frame: { width: '100%', aspectRatio: 16 / 10, borderRadius: RADII.medium, overflow: 'hidden' },
    photo: { flex: 1 },
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      backgroundColor: colors.imageOverlay,
    },
    removeButton: { position: 'absolute', top: CONTROL_INSET, end: CONTROL_INSET },
    replaceButton: { position: 'absolute', bottom: CONTROL_INSET, end: CONTROL_INSET },
  });
}
