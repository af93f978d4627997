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
  const message = getErrorMessage(error);
  return message === UNREADABLE_TITLE ? 'It may have been moved. Try opening it again.' : message;
}

export function ImportPreviewScreen({ route }) {
  const navigation = useNavigation();
  const { receivedPlace, error } = useReceivedPlace(route.params.file.uri);
  const close = () => navigation.goBack();

  return (
    <Screen>
      <NavigationBar title="Import place" variant="modal" onBack={close} />
      {receivedPlace ? <ImportForm receivedPlace={receivedPlace} /> : null}
      {error ? (
        <EmptyState
          tone="error"
          icon="document-outline"
          title={UNREADABLE_TITLE}
          message={describeReadError(error)}
          action={{ label: 'Close', onPress: close }}
        />
      ) : null}
      {!receivedPlace && !error ? <SummaryCardSkeleton /> : null}
    </Screen>
  );
}
