import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '../../components/feedback/Banner';
import { formatNames } from '../../domain/formatNames';
import { applyFormChanges, getEffectiveChanges } from '../../domain/placeForm';
import { useFormTheme } from './useFormTheme';

const LABEL_BY_PROPERTY = {
  name: 'Name',
  themeId: 'Theme',
  rating: 'Rating',
  latitude: 'Location',
  photoId: 'Photo',
  notesMarkdown: 'Notes',
};

function listLabels({ inputs = {}, ...properties }, fields) {
  const propertyLabels = Object.entries(LABEL_BY_PROPERTY)
    .filter(([property]) => property in properties)
    .map(([, label]) => label);
  if ('themeId' in properties) return propertyLabels;
  return [...propertyLabels, ...fields.filter(({ id }) => id in inputs).map(({ label }) => label)];
}

/** Names the inputs in which another device's `changes` differ from the form, and offers them. */
export function RemoteEditBanner({ changes, onApplied }) {
  const { getValues, setValue } = useFormContext();
  const { fields } = useFormTheme();
  const labels = listLabels(getEffectiveChanges(useWatch(), changes), fields);
  if (labels.length === 0) return null;

  function applyChanges() {
    const values = applyFormChanges(getValues(), changes);
    // The values that are bound for the notes belong to the theme that was chosen with them.
    if (values.themeId !== getValues('themeId')) values.carriedValues = changes.carriedValues ?? [];
    Object.entries(values).forEach(([name, value]) => setValue(name, value));
    onApplied();
  }

  return (
    <Banner
      icon="git-compare-outline"
      message={`Another device changed ${formatNames(labels)} too.`}
      action={{ label: 'Use its version', onPress: applyChanges }}
    />
  );
}
