import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { Screen } from '../../components/primitives/Screen';
import { getErrorMessage } from '../../domain/errorMessages';
import { ImportForm } from './ImportForm';
import { SummaryCardSkeleton } from './SummaryCardSkeleton';
import { useReceivedPlace } from './useReceivedPlace';

const UNREADABLE_TITLE = "This file can't be read";

function describeReadError(error) {
  // The message of this code would only repeat the title.
  if (error.code === 'device/file-unreadable')
    return 'It may have been moved. Try opening it again.';
  return getErrorMessage(error);
}

export function ImportPreviewScreen({ route }) {
  const navigation = useNavigation();
  const { receivedPlace, error } = useReceivedPlace(route.params.file.uri);
  const closeScreen = () => navigation.goBack();

  return (
    <Screen>
      <NavigationBar title="Import place" variant="modal" onBack={closeScreen} />
      {receivedPlace ? <ImportForm receivedPlace={receivedPlace} /> : null}
      {error ? (
        <EmptyState
          tone="error"
          icon="document-outline"
          title={UNREADABLE_TITLE}
          message={describeReadError(error)}
          action={{ label: 'Close', onPress: closeScreen }}
        />
      ) : null}
      {!receivedPlace && !error ? <SummaryCardSkeleton /> : null}
    </Screen>
  );
}
