import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { ExportSheet } from '../../components/transfer/ExportSheet';
import { formatCount } from '../../domain/counts';
import { hasLocation } from '../../domain/geo';

export function ThemePlacesMenu({ isOpen, theme, places, onSelectPlaces, onClose }) {
  const navigation = useNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const unlocatedCount = isOpen ? places.filter((place) => !hasLocation(place)).length : 0;

  const actions = [
    {
      label: 'Select places',
      caption: 'Move or delete several at once',
      icon: 'checkmark-circle-outline',
      onPress: onSelectPlaces,
    },
    unlocatedCount > 0 && {
      label: 'Needs a location',
      caption: `${formatCount(unlocatedCount, 'place')} without a pin`,
      icon: 'location-outline',
      onPress: () => navigation.navigate('NeedsLocation', { themeId: theme.id }),
    },
    {
      label: 'Export theme',
      caption: 'As CSV, KML, GPX or GeoJSON',
      icon: 'share-outline',
      onPress: () => setIsExportOpen(true),
    },
  ].filter(Boolean);

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        overline="Theme"
        title={theme.name}
        actions={actions}
        onClose={onClose}
      />
      <ExportSheet
        isOpen={isExportOpen}
        themeId={theme.id}
        onClose={() => setIsExportOpen(false)}
      />
    </>
  );
}
