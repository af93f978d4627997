import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Button } from '../../components/primitives/Button';
import { formatCount } from '../../domain/counts';
import { useCollection } from '../../store/AppContext';

function countUnlocatedPlaces({ placeById }, themes) {
  const isUnlocated = ({ id }) => placeById.get(id)?.latitude === null;
  return themes.reduce((sum, { places }) => sum + places.filter(isUnlocated).length, 0);
}

export function ImportResult({ themes, addedCount, pinnedCount, onUndo, onClose }) {
  const navigation = useNavigation();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const unlocatedCount = useCollection((collection) => countUnlocatedPlaces(collection, themes));
  const isSingleTheme = themes.length === 1;

  const destination = isSingleTheme ? themes[0].name : formatCount(themes.length, 'theme');
  const locationHint = `${formatCount(unlocatedCount, 'place needs', 'places need')} a location to show on the map.`;
  const pinText = `${formatCount(pinnedCount, 'place')} that you already had ${pinnedCount === 1 ? 'is' : 'are'} now on the map.`;
  const sentences = [
    addedCount > 0 && `Added to ${destination}.`,
    pinnedCount > 0 && pinText,
    unlocatedCount > 0 && locationHint,
  ];
  const isPinsOnly = addedCount === 0 && pinnedCount > 0;
  const countText = isPinsOnly
    ? formatCount(pinnedCount, 'location')
    : formatCount(addedCount, 'place');
  const doneAction = { label: 'Done', onPress: onClose };
  const locateAction = {
    label: 'Add locations',
    icon: 'location-outline',
    onPress: () =>
      navigation.navigate('NeedsLocation', isSingleTheme ? { themeId: themes[0].id } : {}),
  };

  return (
    <>
      <EmptyState
        tone="success"
        overline="Import finished"
        title={`${countText} imported`}
        message={sentences.filter(Boolean).join(' ')}
        action={unlocatedCount > 0 ? locateAction : doneAction}
        secondaryAction={unlocatedCount > 0 ? doneAction : null}
      >
        <Button
          label="Undo import"
          variant="dangerText"
          onPress={() => setIsConfirmingUndo(true)}
        />
      </EmptyState>
      <ConfirmDialog
        isOpen={isConfirmingUndo}
        title="Undo this import?"
        message="What it added is removed: places, locations, themes and fields. You can import them again later."
        confirmLabel={`Remove ${countText}`}
        cancelLabel="Keep them"
        onConfirm={onUndo}
        onCancel={() => setIsConfirmingUndo(false)}
      />
    </>
  );
}
