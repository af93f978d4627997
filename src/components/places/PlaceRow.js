import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { describeRating } from '../../domain/ratings';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../primitives/Icon';
import { SelectionMark } from '../primitives/SelectionMark';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { HighlightedText } from './HighlightedText';
import { RatingAndDistance } from './RatingAndDistance';
import { Thumbnail } from './Thumbnail';

function PlaceRowView({
  place,
  theme,
  distanceText,
  nameSegments = [{ text: place.name, isMatch: false }],
  excerpt,
  isSelected,
  onPress,
  onLongPress,
  style,
}) {
  const styles = useStyles(createStyles);
  const lineCount = useIsLargeText() ? 2 : 1;
  const isSelectable = isSelected !== undefined;

  return (
    <View style={[styles.row, style]}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        label={[place.name, describeRating(place.rating), distanceText].filter(Boolean).join(', ')}
        accessibilityHint={
          excerpt ? excerpt.segments.map(({ text }) => text).join('') : place.address
        }
        aria-checked={isSelected}
        onPress={() => onPress(place)}
        onLongPress={onLongPress && (() => onLongPress(place))}
        style={styles.target}
      >
        <Thumbnail photo={place.photo} theme={theme} />
        <View style={styles.texts}>
          <HighlightedText segments={nameSegments} variant="subheading" numberOfLines={lineCount} />
          <RatingAndDistance rating={place.rating} distanceText={distanceText} />
          {excerpt ? (
            <HighlightedText
              prefix={`${excerpt.label}: `}
              segments={excerpt.segments}
              variant="caption"
              color="textMuted"
              numberOfLines={lineCount}
            />
          ) : null}
          {!excerpt && place.address ? (
            <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
              {place.address}
            </Text>
          ) : null}
        </View>
        {isSelectable ? (
          <SelectionMark isSelected={isSelected} />
        ) : (
          <Icon name="chevron-forward" size={16} color="textMuted" />
        )}
      </Touchable>
    </View>
  );
}

/**
 * `nameSegments` and `excerpt` come from `describeMatch`. The excerpt replaces the address. With
 * `isSelected` (true or false) the row is a checkbox. The callbacks receive `place`.
 */
export const PlaceRow = memo(PlaceRowView);

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
    },
    target: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.lg,
    },
    texts: { flex: 1, gap: SPACING.xxs },
  });
}
