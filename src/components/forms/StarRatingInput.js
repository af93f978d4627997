import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { LIMITS } from '../../domain/limits';
import { STAR_VALUES, describeRating } from '../../domain/ratings';
import { Star } from '../places/Star';
import { ChoiceTouchable } from '../primitives/ChoiceTouchable';
import { Text } from '../primitives/Text';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Pressing the current value clears it to 0. Screen readers get one adjustable element. */
export function StarRatingInput({
  label = 'Rating',
  value,
  valueText = value > 0 ? `${value} of ${LIMITS.maxRating}` : 'Unrated',
  onChange,
}) {
  function handleAccessibilityAction({ nativeEvent }) {
    const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextValue >= 0 && nextValue <= LIMITS.maxRating) onChange(nextValue);
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait only from this prop, not from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={describeRating(value)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.row}
    >
      <View style={styles.stars}>
        {STAR_VALUES.map((starValue) => (
          <ChoiceTouchable
            key={starValue}
            label={formatCount(starValue, 'star')}
            importantForAccessibility="no"
            isSelected={starValue === value}
            onPress={() => onChange(starValue === value ? 0 : starValue)}
          >
            <Star isFilled={starValue <= value} size={30} />
          </ChoiceTouchable>
        ))}
      </View>
      <Text variant="label" color="textMuted">
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  // Aligns the first glyph, not its cell, with the gutter.
  stars: { flexDirection: 'row', marginStart: -7 },
});
