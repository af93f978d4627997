import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { StarRating } from './StarRating';

/** The line below a place's name. The distance wraps as a whole, and `distanceText` may be null. */
export function RatingAndDistance({ rating, distanceText }) {
  return (
    <View style={styles.line}>
      <StarRating rating={rating} />
      {distanceText ? (
        <View style={styles.distance}>
          <Icon name="navigate-outline" size={11} color="textMuted" />
          <Text variant="label" color="textMuted">
            {distanceText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  distance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
