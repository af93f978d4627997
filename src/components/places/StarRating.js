import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { STAR_VALUES, describeRating } from '../../domain/ratings';
import { Text } from '../primitives/Text';
import { Star } from './Star';

const STAR_SIZES = { small: 13, large: 22 };

/** A read-only rating. 0 shows "Unrated". */
export function StarRating({ rating, size = 'small' }) {
  if (rating === 0)
    return (
      <Text variant="label" color="textMuted">
        {describeRating(rating)}
      </Text>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={describeRating(rating)}
      style={[styles.row, styles[size]]}
    >
      {STAR_VALUES.map((starValue) => (
        <Star key={starValue} isFilled={starValue <= rating} size={STAR_SIZES[size]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  small: { gap: 2 },
  large: { gap: SPACING.xxs },
});
