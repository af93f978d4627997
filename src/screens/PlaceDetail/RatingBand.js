import { StyleSheet, View } from 'react-native';
import { StarRating } from '../../components/places/StarRating';
import { Text } from '../../components/primitives/Text';
import { LAYOUT, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { LIMITS } from '../../domain/limits';

export function RatingBand({ rating }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.band}>
      {/* The stars speak the rating. */}
      <View aria-hidden style={styles.score}>
        <Text variant="title" color={rating > 0 ? 'text' : 'textMuted'}>
          {rating > 0 ? rating : '–'}
        </Text>
        <Text variant="caption" color="textMuted">
          /{LIMITS.maxRating}
        </Text>
      </View>
      <StarRating rating={rating} size="large" />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    band: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingVertical: 16,
      paddingHorizontal: LAYOUT.gutter,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
    },
    score: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xxs },
  });
}
