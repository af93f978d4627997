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

export function ImportResult({ themes, addedCount, onUndo, onClose }) {
  const navigation = useNavigation();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const unlocatedCount = useCollection((collection) => countUnlocatedPlaces(collection, themes));
  const isSingleTheme = themes.length === 1;

  const destination = isSingleTheme ? themes[0].name : formatCount(themes.length, 'theme');
  const locationHint = `${formatCount(unlocatedCount, 'place needs', 'places need')} a location to show on the map.`;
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
        title={`${formatCount(addedCount, 'place')} imported`}
        message={`Added to ${destination}.${unlocatedCount > 0 ? ` ${locationHint}` : ''}`}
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
        message="The places that it added are removed, along with its new themes and fields. You can import them again later."
        confirmLabel={`Remove ${formatCount(addedCount, 'place')}`}
        cancelLabel="Keep them"
        onConfirm={onUndo}
        onCancel={() => setIsConfirmingUndo(false)}
      />
    </>
  );
}
