import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../components/feedback/ToastContext';
import { getRegionAround } from '../../domain/regions';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { exportPlacePdf, sendPlace } from '../../store/shareActions';

// The proportions of MapPreview, which Android's snapshot has in any case.
const SNAPSHOT_SIZE = { width: 560, height: 350 };

/** The actions of Place detail, as props for a control. `mapRef` holds the mounted map, if any. */
export function usePlaceActions(place, mapRef) {
  const app = useApp();
  const navigation = useNavigation();
  const toast = useToast();
  const { runningTaskName, runTask } = useExclusiveTask();

  function reportMissingPhoto({ isPhotoMissing }) {
    if (isPhotoMissing) toast.showInfo('The photo isn’t on this device yet, so it was left out.');
  }

  async function exportPdf() {
    const mapDataUri = await mapRef.current?.takeSnapshot({
      region: getRegionAround(place),
      ...SNAPSHOT_SIZE,
    });
    reportMissingPhoto(await exportPlacePdf(app, place.id, mapDataUri ?? null));
  }

  async function sendFile() {
    reportMissingPhoto(await sendPlace(app, place.id));
  }

  function openInMapsApp() {
    const { latitude, longitude, name } = place;
    app.services.links.openInMapsApp({ latitude, longitude, name }).catch(toast.showError);
  }

  function openEditor() {
    navigation.navigate('PlaceEditor', { placeId: place.id });
  }

  return {
    edit: { label: 'Edit', icon: 'create-outline', onPress: openEditor },
    exportPdf: {
      label: 'Export PDF',
      icon: 'document-text-outline',
      isLoading: runningTaskName === 'export',
      onPress: () => runTask('export', exportPdf),
    },
    send: {
      label: 'Send place',
      icon: 'paper-plane-outline',
      isLoading: runningTaskName === 'send',
      onPress: () => runTask('send', sendFile),
    },
    openInMaps: { label: 'Open in maps app', icon: 'navigate-outline', onPress: openInMapsApp },
    addLocation: { label: 'Add a location', icon: 'location-outline', onPress: openEditor },
  };
}
