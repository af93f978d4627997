import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '../../design/colorUtils';
import { useColors } from '../../design/useColors';
import { Touchable } from '../primitives/Touchable';
import { GradientHero } from './GradientHero';
import { PhotoGrid } from './PhotoGrid';
import { PlacePhoto } from './PlacePhoto';
import { StatusBarScrim } from './StatusBarScrim';

const MIN_FADE_HEIGHT = 130;
const MAX_FADE_HEIGHT = 200;
// The fade is nearly opaque from here down, which keeps the overlapping title legible.
const OPAQUE_FADE_HEIGHT = 64;

/**
 * A full-bleed image that fades into the background. It shows a PhotoGrid when given `photos`, and
 * otherwise `photo`. With `onPress` it is a control named `label`. Without a photo it is a
 * GradientHero.
 */
export function Hero({ height, theme, photo, photos, label, onPress }) {
  const colors = useColors();
  const fadeHeight = Math.min(MAX_FADE_HEIGHT, Math.max(MIN_FADE_HEIGHT, height * 0.55));

  if (photos ? photos.length === 0 : !photo) return <GradientHero height={height} theme={theme} />;

  const content = (
    <>
      {photos ? (
        <PhotoGrid
          theme={theme}
          photos={photos.slice(0, 5)}
          leadResolution="full"
          style={styles.image}
        />
      ) : (
        <PlacePhoto
          theme={theme}
          photo={photo}
          resolution="full"
          iconSize={56}
          style={styles.image}
        />
      )}
      <StatusBarScrim />
      <LinearGradient
        // A fade from 'transparent' would pass through black on iOS.
        colors={[
          withAlpha(colors.background, 0),
          withAlpha(colors.background, 0.85),
          colors.background,
        ]}
        locations={[0, 1 - OPAQUE_FADE_HEIGHT / fadeHeight, 1]}
        style={[styles.fade, { height: fadeHeight }]}
      />
    </>
  );

  if (!onPress) return <View style={{ height }}>{content}</View>;

  return (
    <Touchable label={label} onPress={onPress} style={{ height }}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  fade: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
