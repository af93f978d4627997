import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../design/useStyles';
import { Text } from '../primitives/Text';
import { PlacePhoto } from './PlacePhoto';

const MAX_TILE_COUNT = 5;

/** Returns the grid's columns, each with its share of the width and its tiles' indexes. */
function getColumns(photoCount) {
  if (photoCount <= 1) return [{ flex: 1, indexes: [0] }];
  if (photoCount === 2)
    return [
      { flex: 1, indexes: [0] },
      { flex: 1, indexes: [1] },
    ];
  if (photoCount < MAX_TILE_COUNT)
    return [
      { flex: 2, indexes: [0] },
      { flex: 1, indexes: [1, 2] },
    ];
  return [
    { flex: 2, indexes: [0] },
    { flex: 1, indexes: [1, 3] },
    { flex: 1, indexes: [2, 4] },
  ];
}

/**
 * A decorative mosaic of up to five `photos`, or the theme's gradient. `photoCount` is the total,
 * for the "+N" tile. `leadResolution` applies to the first, largest tile; the rest are thumbnails.
 */
export function PhotoGrid({
  theme,
  photos,
  photoCount = photos.length,
  leadResolution = 'thumbnail',
  iconSize = 56,
  style,
}) {
  const styles = useStyles(createStyles);
  const overflowIndex = photoCount > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : null;

  return (
    <View style={[styles.grid, style]}>
      {getColumns(photos.length).map(({ flex, indexes }) => (
        <View key={indexes[0]} style={[styles.column, { flex }]}>
          {indexes.map((index) => (
            <View key={index} style={styles.tile}>
              <PlacePhoto
                photo={photos[index]}
                theme={theme}
                resolution={index === 0 ? leadResolution : 'thumbnail'}
                iconSize={index === 0 ? iconSize : 22}
                style={styles.tile}
              />
              {index === overflowIndex ? (
                <View style={styles.overflowLayer}>
                  <Text
                    variant="subheading"
                    color="onImage"
                    numberOfLines={1}
                  >{`+${photoCount - overflowIndex}`}</Text>
                </View>
              ) : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    grid: { flexDirection: 'row', gap: 2, backgroundColor: colors.background },
    column: { gap: 2 },
    tile: { flex: 1 },
    overflowLayer: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.imageOverlay,
    },
  });
}
