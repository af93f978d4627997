import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastContext';
import { Chip } from '../../components/primitives/Chip';
import { ChipRow } from '../../components/primitives/ChipRow';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { LAYOUT, SPACING } from '../../design/spacing';
import { useApp, useLocation } from '../../store/AppContext';
import { requestCurrentPosition } from '../../store/locationStore';

const ORDER_LABELS = { name: 'Name', rating: 'Rating', newest: 'Newest', distance: 'Distance' };

export function SortChips({ order, onChange }) {
  const app = useApp();
  const toast = useToast();
  const isPositionKnown = useLocation((location) => location.position !== null);
  const isDenied = useLocation((location) => location.permission === 'denied');
  const [hasAskedForDistance, setHasAskedForDistance] = useState(false);

  async function chooseOrder(nextOrder) {
    const needsPosition = nextOrder === 'distance' && !isPositionKnown;
    setHasAskedForDistance(needsPosition);
    try {
      if (!needsPosition || (await requestCurrentPosition(app))) onChange(nextOrder);
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <ContentColumn hasGutter={false}>
      <ChipRow>
        {Object.entries(ORDER_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            accessibilityLabel={`Sort by ${label.toLowerCase()}`}
            isSelected={value === order}
            onPress={() => chooseOrder(value)}
          />
        ))}
      </ChipRow>
      {hasAskedForDistance && isDenied ? (
        <Banner
          icon="navigate-outline"
          message="Sorting by distance needs location access."
          action={{
            label: 'Open settings',
            onPress: () => app.services.links.openSystemSettings(),
          }}
          style={styles.banner}
        />
      ) : null}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: LAYOUT.gutter, marginVertical: SPACING.sm },
});
