import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/navigation/ScreenHeader';
import { Screen } from '../../components/primitives/Screen';

/** Replaces the Map tab in a build without map tiles. */
export function MapUnavailable() {
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title="Map" />
      <EmptyState
        icon="map-outline"
        title="The map isn’t available"
        message="This version of Pinfolio can’t show maps. Your pins are saved, and each place still opens in your maps app."
        action={{ label: 'Search your places', onPress: () => navigation.navigate('Search') }}
      />
    </Screen>
  );
}
