import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withAlpha } from '../../design/colorUtils';
import { DURATIONS_MS, createEntrance } from '../../design/motion';
import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { useStyles } from '../../design/useStyles';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { OverlayWindow } from './OverlayWindow';
import { ZoomableImage } from './ZoomableImage';

const ENTRANCE = createEntrance({ durationMs: DURATIONS_MS.fade });

/** A full-window photo. A tap toggles the close button and the caption. */
export function PhotoViewer({ isOpen, uri, title, subtitle, onClose }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  function closeViewer() {
    setAreControlsVisible(true);
    onClose();
  }

  if (!isOpen) return null;

  return (
    <OverlayWindow onRequestClose={closeViewer}>
      <StatusBar style="light" />
      <Animated.View style={[styles.viewer, ENTRANCE]}>
        <ZoomableImage
          uri={uri}
          label={`Photo of ${title}`}
          onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
          onDismiss={closeViewer}
        />
        {areControlsVisible ? (
          <>
            <Animated.View
              style={[
                styles.closeButton,
                { top: insets.top + SPACING.sm, left: insets.left + LAYOUT.floatingGutter },
                ENTRANCE,
              ]}
            >
              <IconButton icon="close" label="Close photo" variant="viewer" onPress={closeViewer} />
            </Animated.View>
            <Animated.View style={[styles.caption, ENTRANCE]}>
              <LinearGradient
                colors={[
                  withAlpha(colors.viewerBackground, 0),
                  withAlpha(colors.viewerBackground, 0.95),
                ]}
                locations={[0, 0.5]}
                style={[
                  styles.captionFade,
                  {
                    paddingBottom: insets.bottom + SPACING.xxl,
                    paddingHorizontal: insets.left + LAYOUT.gutter,
                  },
                ]}
              >
                <Text variant="userLabel" color="onImage" numberOfLines={1}>
                  {subtitle}
                </Text>
                <Text variant="title" color="onImage" numberOfLines={2}>
                  {title}
                </Text>
              </LinearGradient>
            </Animated.View>
          </>
        ) : null}
      </Animated.View>
    </OverlayWindow>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.viewerBackground },
    // The dark fill keeps the button visible over a bright, zoomed photo.
    closeButton: {
      position: 'absolute',
      borderRadius: RADII.full,
      backgroundColor: colors.imageOverlay,
    },
    caption: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
    captionFade: { gap: SPACING.xxs, paddingTop: 72 },
  });
}
