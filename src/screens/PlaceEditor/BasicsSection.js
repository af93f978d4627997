import { Controller, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { FormField } from '../../components/forms/FormField';
import { StarRatingInput } from '../../components/forms/StarRatingInput';
import { Section } from '../../components/primitives/Section';
import { LIMITS } from '../../domain/limits';
import { ThemeField } from './ThemeField';

export function BasicsSection({ place, createdThemeId }) {
  const { getValues } = useFormContext();

  return (
    <Section title="Basics" titleVariant="subheading">
      <FormField
        name="name"
        label="Name"
        placeholder="What is it called?"
        limit={LIMITS.placeNameLength}
        autoFocus={getValues('name') === ''}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ThemeField place={place} createdThemeId={createdThemeId} />
      <View>
        <FieldLabel label="Rating" />
        <Controller
          name="rating"
          render={({ field }) => <StarRatingInput value={field.value} onChange={field.onChange} />}
        />
      </View>
    </Section>
  );
}
