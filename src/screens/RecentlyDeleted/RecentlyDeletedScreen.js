import { useNavigation } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { Screen } from '../../components/primitives/Screen';
import { LIMITS } from '../../domain/limits';
import { useApp } from '../../store/AppContext';
import { listRecentlyDeleted } from '../../store/recentlyDeleted';
import { DeletedList } from './DeletedList';

export function RecentlyDeletedScreen() {
  const navigation = useNavigation();
  const { database, services } = useApp();
  // The collection store holds only what is live.
  const snapshot = useSyncExternalStore(database.subscribe, database.getSnapshot);
  const items = useMemo(
    () => listRecentlyDeleted(snapshot, services.clock.now()),
    [services, snapshot],
  );

  return (
    <Screen>
      <NavigationBar title="Recently deleted" onBack={() => navigation.goBack()} />
      {items.length > 0 ? (
        <DeletedList items={items} />
      ) : (
        <EmptyState
          icon="trash-outline"
          title="Nothing deleted lately"
          message={`Places and themes that you delete stay here for ${LIMITS.retentionDays} days, in case you want them back.`}
        />
      )}
    </Screen>
  );
}
