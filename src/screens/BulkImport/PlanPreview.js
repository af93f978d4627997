import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { Section } from '../../components/primitives/Section';
import { formatCount } from '../../domain/counts';
import { countPlannedPlaces } from '../../store/importActions';
import { PlannedThemeRow } from './PlannedThemeRow';
import { PlanSummary } from './PlanSummary';
import { ReportSection } from './ReportSection';

function describeAction(placeCount, pinCount) {
  if (placeCount > 0) return `Import ${formatCount(placeCount, 'place')}`;
  return pinCount > 0 ? `Add ${formatCount(pinCount, 'location')}` : 'Choose a theme to import';
}

export function PlanPreview({ plan, fileText, onImport, onClose }) {
  const [excludedThemeIds, setExcludedThemeIds] = useState([]);
  const themes = plan.themes.filter(({ id }) => !excludedThemeIds.includes(id));
  const placeCount = countPlannedPlaces(themes);
  const pinCount = plan.pins.length;
  const hasNewPlaces = plan.themes.length > 0;

  function toggleTheme(themeId) {
    setExcludedThemeIds((ids) =>
      ids.includes(themeId) ? ids.filter((id) => id !== themeId) : [...ids, themeId],
    );
  }

  return (
    <>
      <FormScrollView>
        {hasNewPlaces ? (
          <>
            <PlanSummary plan={plan} themes={themes} fileText={fileText} />
            <Section title="Themes" titleVariant="label" style={styles.themes}>
              <View>
                {plan.themes.map((theme, index) => (
                  <PlannedThemeRow
                    key={theme.id}
                    theme={theme}
                    isSelected={!excludedThemeIds.includes(theme.id)}
                    hasDivider={index > 0}
                    onToggle={toggleTheme}
                  />
                ))}
              </View>
            </Section>
            <ReportSection
              title="Good to know"
              icon="information-circle-outline"
              items={plan.notices}
            />
          </>
        ) : (
          <EmptyState
            isInline
            icon={pinCount > 0 ? 'location-outline' : 'checkmark-done-outline'}
            title={
              pinCount > 0 ? `${formatCount(pinCount, 'location')} found` : 'Nothing new to import'
            }
            message={`You’ve added every place in ${fileText} before.`}
          />
        )}
        <ReportSection title="Duplicates" icon="copy-outline" items={plan.duplicates} />
        <ReportSection title="Skipped" icon="remove-circle-outline" items={plan.skipped} />
      </FormScrollView>
      {hasNewPlaces || pinCount > 0 ? (
        <FormFooter
          label={describeAction(placeCount, pinCount)}
          disabled={placeCount + pinCount === 0}
          onPress={() => onImport(themes)}
        />
      ) : (
        <FormFooter label="Done" onPress={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  themes: { gap: 0, paddingBottom: 0 },
});
