import { StyleSheet, View } from 'react-native';

import { useToast } from '../../components/feedback/ToastContext';
import { Section } from '../../components/primitives/Section';
import { Text } from '../../components/primitives/Text';
import { Tile } from '../../components/primitives/Tile';
import { SPACING } from '../../design/spacing';
import { PHOTO_EDGE_BY_QUALITY } from '../../domain/photos';
import { useApp, useCollection } from '../../store/AppContext';
import { setPhotoQuality } from '../../store/photoActions';

const QUALITY_LABELS = { high: 'High', small: 'Smaller' };

export function PhotoQualitySection() {
  const app = useApp();
  const toast = useToast();
  const photoQuality = useCollection((collection) => collection.photoQuality);

  return (
    <Section title="Photo quality" titleVariant="label">
      <View role="radiogroup" aria-label="Photo quality" style={styles.tiles}>
        {Object.entries(PHOTO_EDGE_BY_QUALITY).map(([quality, maxEdge]) => (
          <Tile
            key={quality}
            label={QUALITY_LABELS[quality]}
            caption={`${maxEdge} px`}
            isSelected={quality === photoQuality}
            onPress={() => setPhotoQuality(app, quality).catch(toast.showError)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        For photos that you add from now on. Smaller ones take less space and sync sooner.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
