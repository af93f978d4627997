import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { PhotoGrid } from '../places/PhotoGrid';
import { Card } from '../primitives/Card';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ThemeIcon } from './ThemeIcon';

function ThemeCardView({
  theme,
  placeCount,
  photos,
  photoCount,
  hasFixedAspectRatio = false,
  onPress,
  onMorePress,
  style,
}) {
  const isLargeText = useIsLargeText();
  const countText = formatCount(placeCount, 'place');
  const coverStyle = photos.length > 0 || hasFixedAspectRatio ? styles.cover : styles.shortCover;

  // The buttons are siblings: a screen reader cannot reach a control nested in another.
  return (
    <Card isPadded={false} style={style}>
      <Touchable
        label={`${theme.name}, ${countText}`}
        onPress={() => onPress(theme)}
        onLongPress={() => onMorePress(theme)}
      >
        <PhotoGrid
          theme={theme}
          photos={photos}
          photoCount={photoCount}
          iconSize={40}
          style={coverStyle}
        />
        <View style={styles.body}>
          {isLargeText ? null : <ThemeIcon theme={theme} />}
          <View style={styles.texts}>
            <Text variant="heading" numberOfLines={isLargeText ? 2 : 1}>
              {theme.name}
            </Text>
            <Text variant="label" color="textMuted">
              {countText}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More actions for ${theme.name}`}
        onPress={() => onMorePress(theme)}
        style={styles.moreButton}
      />
    </Card>
  );
}

/**
 * `photos` are the newest photos (five are enough) and `photoCount` their total. The cover is
 * shorter without photos, unless `hasFixedAspectRatio`, which aligns cards in columns.
 */
export const ThemeCard = memo(ThemeCardView);

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9 },
  shortCover: { width: '100%', aspectRatio: 3 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 16,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.xl + LAYOUT.minTargetSize + SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  moreButton: { position: 'absolute', end: SPACING.xl, bottom: 16 },
});
