import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { ListItem } from '../../components/primitives/ListItem';
import { ExportSheet } from '../../components/transfer/ExportSheet';
import { formatInteger } from '../../domain/counts';
import { hasLocation } from '../../domain/geo';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFocusedCollection } from '../../hooks/useFocusedCollection';
import { useOpenFiles } from '../../hooks/useOpenFiles';
import { useServices } from '../../store/AppContext';
import { BackupSheet } from './BackupSheet';
import { ImportHelpSheet } from './ImportHelpSheet';
import { ListSection } from './ListSection';

export function CollectionSections() {
  const navigation = useNavigation();
  const { documents } = useServices();
  const { pickFiles } = useOpenFiles();
  const { runningTaskName, runTask } = useExclusiveTask();
  const { themes, places } = useFocusedCollection();
  const [openSheetName, setOpenSheetName] = useState(null);
  const unlocatedCount = useMemo(
    () => places.filter((place) => !hasLocation(place)).length,
    [places],
  );
  const isEmpty = themes.length === 0 && places.length === 0;

  const closeSheet = () => setOpenSheetName(null);

  function importFiles() {
    closeSheet();
    runTask('import', pickFiles);
  }

  async function pickBackup() {
    const [file] = await documents.pickFiles({ multiple: false });
    if (file) navigation.navigate('RestoreBackup', { file });
  }

  return (
    <>
      <ListSection title="Collection">
        <ListItem
          title="Import"
          caption="A place that someone sent you, or your lists from another app"
          icon="download-outline"
          isLoading={runningTaskName === 'import'}
          onPress={importFiles}
        />
        <ListItem
          title="Moving from another app?"
          caption="How to get your places out of Google Maps, Mapstr and others"
          icon="help-outline"
          onPress={() => setOpenSheetName('importHelp')}
        />
        {unlocatedCount > 0 ? (
          <ListItem
            title="Needs a location"
            caption="Places that aren’t on the map yet"
            value={formatInteger(unlocatedCount)}
            icon="location-outline"
            onPress={() => navigation.navigate('NeedsLocation', {})}
          />
        ) : null}
        <ListItem
          title="Export"
          caption={places.length > 0 ? 'As CSV, KML, GPX or GeoJSON' : 'No places to export yet'}
          icon="share-outline"
          disabled={places.length === 0}
          hasDivider={false}
          onPress={() => setOpenSheetName('export')}
        />
      </ListSection>
      <ListSection title="Backup and recovery">
        <ListItem
          title="Back up"
          caption={isEmpty ? 'Nothing to back up yet' : 'Every theme, place and photo in one file'}
          icon="archive-outline"
          disabled={isEmpty}
          onPress={() => setOpenSheetName('backup')}
        />
        <ListItem
          title="Restore a backup"
          caption="Adds what’s missing and keeps newer edits"
          icon="refresh-outline"
          isLoading={runningTaskName === 'restore'}
          onPress={() => runTask('restore', pickBackup)}
        />
        <ListItem
          title="Recently deleted"
          caption="Bring back a place or a theme"
          icon="trash-outline"
          hasDivider={false}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </ListSection>
      <ImportHelpSheet
        isOpen={openSheetName === 'importHelp'}
        onClose={closeSheet}
        onImport={importFiles}
      />
      <ExportSheet isOpen={openSheetName === 'export'} onClose={closeSheet} themeId={null} />
      <BackupSheet isOpen={openSheetName === 'backup'} onClose={closeSheet} />
    </>
  );
}
