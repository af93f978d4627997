import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatInteger } from '../../domain/counts';
import { useIsLowWindow } from '../../hooks/useIsLowWindow';
import { LocationStep } from './LocationStep';
import { QueueEndState } from './QueueEndState';
import { useLocationQueue } from './useLocationQueue';

export function NeedsLocationScreen({ navigation, route }) {
  const queue = useLocationQueue(route.params?.themeId);
  const { place, totalCount, pendingCount, lastPin } = queue;
  const isLowWindow = useIsLowWindow();
  const handledCount = totalCount - pendingCount;
  const stepText = `Place ${formatInteger(handledCount + 1)} of ${formatInteger(totalCount)}`;
  const closeScreen = () => navigation.goBack();

  const lastPinBanner = lastPin && (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      message={`Pinned ${lastPin.placeBefore.name}`}
      action={{ label: 'Undo', onPress: queue.undoLastPin }}
    />
  );

  return (
    <Screen>
      <NavigationBar title="Needs a location" onBack={closeScreen} />
      {place ? (
        <>
          <FormScrollView key={place.id} hasGutter contentStyle={styles.content}>
            <View style={styles.progress}>
              <Text variant="label" color="textMuted">
                {stepText}
              </Text>
              <ProgressBar label={stepText} progress={handledCount / totalCount} />
            </View>
            <LocationStep
              place={place}
              lastPosition={lastPin?.position}
              onAccept={queue.acceptLocation}
            />
            {isLowWindow ? lastPinBanner : null}
          </FormScrollView>
          <FormFooter label="Skip" variant="outline" onPress={queue.skipPlace}>
            {isLowWindow ? null : lastPinBanner}
          </FormFooter>
        </>
      ) : (
        <>
          {lastPinBanner ? (
            <ContentColumn style={styles.content}>{lastPinBanner}</ContentColumn>
          ) : null}
          <QueueEndState queue={queue} onClose={closeScreen} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl, gap: SPACING.xl },
  progress: { gap: SPACING.sm },
});
