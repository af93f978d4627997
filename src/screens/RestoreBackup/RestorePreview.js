import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { ListItem } from '../../components/primitives/ListItem';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { formatNames } from '../../domain/formatNames';
import { BackupCard } from './BackupCard';
import { listChanges } from './listChanges';

const PENDING_EFFECTS = {
  added: { suffix: 'to add' },
  updated: { suffix: 'to update', caption: 'The backup has newer or missing details' },
};

export function RestorePreview({ plan, onConfirm, onClose }) {
  const { manifest, themes, places } = plan;
  const changes = listChanges(plan);
  const hasChanges = changes.length > 0;

  return (
    <>
      <FormScrollView hasGutter contentStyle={styles.content}>
        <BackupCard manifest={manifest} />
        {manifest.missingPhotoCount > 0 ? (
          <Banner
            icon="image-outline"
            message={`This backup lacks ${formatCount(manifest.missingPhotoCount, 'photo')} that its device didn’t have. Sync brings back any that are in the cloud.`}
          />
        ) : null}
        {themes.skippedFieldLabels.length > 0 ? (
          <Banner
            icon="list-outline"
            message={`Fields that you added later have taken the name or the room of ${formatNames(themes.skippedFieldLabels)}. Rename or remove them first to get these back.`}
          />
        ) : null}
        <View style={styles.changes}>
          <Text role="heading" variant="label" color="textMuted">
            {hasChanges ? 'What will change' : 'Nothing to restore'}
          </Text>
          {changes.map(({ icon, countText, effect }) => {
            const { suffix, caption } = PENDING_EFFECTS[effect];
            const title = `${countText} ${suffix}`;
            return <ListItem key={title} icon={icon} title={title} caption={caption} />;
          })}
          {places.unchangedCount > 0 ? (
            <ListItem
              icon="checkmark-outline"
              title={`${formatCount(places.unchangedCount, 'place')} already here`}
              caption="The same as in the backup, or edited since"
            />
          ) : null}
        </View>
        <Text variant="caption" color="textMuted">
          {hasChanges
            ? 'What you deleted after this backup comes back. Nothing is removed, and newer edits are kept.'
            : 'Your collection already has what this backup can add.'}
        </Text>
      </FormScrollView>
      <FormFooter
        label={hasChanges ? 'Restore' : 'Done'}
        onPress={hasChanges ? onConfirm : onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xl },
  changes: { marginTop: SPACING.md },
});
