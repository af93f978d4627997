import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/primitives/Badge';
import { Text } from '../../components/primitives/Text';
import { LAYOUT, SPACING } from '../../design/spacing';
import { CAPPED_FONT_SCALE } from '../../design/typography';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useSync } from '../../store/syncStore';

const LONG_NAME_LENGTH = 50;

const UPLOAD_BADGES = {
  pending: { label: 'Photo waiting to upload', icon: 'cloud-upload-outline' },
  failed: { label: 'Upload failed, will retry', icon: 'alert-circle-outline', color: 'warning' },
};

function getPhotoBadge({ photoId, photo }, isSignedIn) {
  if (!photoId) return null;
  if (!photo?.localUri)
    return { label: 'Photo not on this device yet', icon: 'cloud-download-outline' };
  // Without sync no upload is expected, so there is nothing to wait for.
  return isSignedIn ? UPLOAD_BADGES[photo.uploadState] : null;
}

export function TitleBlock({ place, theme }) {
  const distanceText = useDistanceText()(place);
  const isSignedIn = useSync((sync) => sync.isSignedIn);
  const photoBadge = getPhotoBadge(place, isSignedIn);

  return (
    <View style={styles.block}>
      <View style={styles.badges}>
        <Badge label={theme.name} dotColor={theme.color} />
        {distanceText ? <Badge label={distanceText} icon="navigate-outline" /> : null}
        {place.importedFrom ? <Badge label="Imported" icon="download-outline" /> : null}
        {photoBadge ? <Badge {...photoBadge} /> : null}
      </View>
      <Text
        role="heading"
        variant={place.name.length > LONG_NAME_LENGTH ? 'titleLarge' : 'display'}
        maxFontSizeMultiplier={CAPPED_FONT_SCALE}
        selectable
      >
        {place.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, paddingHorizontal: LAYOUT.gutter, paddingBottom: SPACING.xl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
