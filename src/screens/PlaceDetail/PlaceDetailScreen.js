import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { Screen } from '../../components/primitives/Screen';
import { LIMITS } from '../../domain/limits';
import { useDeletePlaces } from '../../hooks/useDeletePlaces';
import { useCollection } from '../../store/AppContext';
import { PlaceDetail } from './PlaceDetail';

export function PlaceDetailScreen({ route }) {
  const navigation = useNavigation();
  const deletePlaces = useDeletePlaces();
  const livePlace = useCollection((collection) => collection.placeById.get(route.params.placeId));
  // A place that the user deletes here stays on screen until the screen has slid away.
  const [deletedPlace, setDeletedPlace] = useState(null);
  const place = livePlace ?? deletedPlace;
  const goBack = () => navigation.goBack();

  async function deletePlace() {
    setDeletedPlace(place);
    if (await deletePlaces([place.id])) goBack();
    else setDeletedPlace(null);
  }

  if (place) return <PlaceDetail key={place.id} place={place} onDelete={deletePlace} />;

  return (
    <Screen>
      <NavigationBar onBack={goBack} />
      <EmptyState
        icon="trash-outline"
        title="This place was deleted"
        message={`Deleted places stay in Settings, under Recently deleted, for ${LIMITS.retentionDays} days.`}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
