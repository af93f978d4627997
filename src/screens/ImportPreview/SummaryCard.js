import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { StateIllustration } from '../../components/feedback/StateIllustration';
import { CoverImage } from '../../components/places/CoverImage';
import { StarRating } from '../../components/places/StarRating';
import { Badge } from '../../components/primitives/Badge';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { formatFieldValue } from '../../domain/fieldFormatting';
import { formatPlainValue, isValidFieldValue } from '../../domain/fieldValues';
import { formatCoordinates, hasLocation } from '../../domain/geo';
import { useServices } from '../../store/AppContext';

const MAX_BADGE_COUNT = 4;
const STAMP_SIZE = 72;

// Shares of the window height, which keep the theme choice in view below the card.
const PHOTO_HEIGHT_SHARE = 0.2;
const GRADIENT_HEIGHT_SHARE = 0.16;

function describeValue({ label, value }, fields, languageTag) {
  const type = fields.find((field) => field.label === label)?.type;
  const text =
    type && isValidFieldValue(value, type)
      ? formatFieldValue({ type, value }, languageTag)
      : formatPlainValue(value);
  return `${label} · ${text}`;
}

/** What a received file holds. `theme` colours the cover of a place without a photo. */
export function SummaryCard({ receivedPlace, theme }) {
  const styles = useStyles(createStyles);
  const { languageTag } = useServices().locale;
  const { place, photo, notesText, newTheme } = receivedPlace;
  const coverHeight =
    useWindowDimensions().height * (photo ? PHOTO_HEIGHT_SHARE : GRADIENT_HEIGHT_SHARE);
  const values = receivedPlace.values.filter(({ value }) => value !== null);
  const locationText = place.address || (hasLocation(place) && formatCoordinates(place));

  return (
    <Card isPadded={false}>
      <CoverImage
        uri={photo?.previewUri}
        theme={theme}
        iconSize={40}
        style={{ height: coverHeight }}
      />
      <View style={styles.body}>
        <StateIllustration icon="paper-plane-outline" size={STAMP_SIZE} style={styles.stamp} />
        <Text role="heading" variant="title" numberOfLines={3}>
          {place.name}
        </Text>
        <StarRating rating={place.rating} />
        {locationText ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {locationText}
          </Text>
        ) : null}
        {notesText ? (
          <Text color="textSecondary" numberOfLines={3}>
            {notesText}
          </Text>
        ) : null}
        {values.length > 0 ? (
          <View style={styles.badges}>
            {values.slice(0, MAX_BADGE_COUNT).map((labelledValue, index) => (
              <Badge
                key={index}
                label={describeValue(labelledValue, newTheme.fields, languageTag)}
              />
            ))}
            {values.length > MAX_BADGE_COUNT ? (
              <Badge label={`+${values.length - MAX_BADGE_COUNT} more`} color="textMuted" />
            ) : null}
          </View>
        ) : null}
      </View>
    </Card>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    body: { gap: SPACING.sm, padding: SPACING.xl },
    stamp: {
      position: 'absolute',
      top: SPACING.md - STAMP_SIZE,
      right: SPACING.lg,
      borderRadius: RADII.full,
      backgroundColor: colors.surfaceRaised,
      transform: [{ rotate: '-8deg' }],
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xxs },
  });
}
