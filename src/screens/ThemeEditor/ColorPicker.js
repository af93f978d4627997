import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceTouchable } from '../../components/primitives/ChoiceTouchable';
import { Icon } from '../../components/primitives/Icon';
import { RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { THEME_COLORS } from '../../domain/themeAppearance';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { ChoiceGrid } from './ChoiceGrid';

export function ColorPicker() {
  const styles = useStyles(createStyles);
  const { field } = useController({ name: 'color' });
  const columnCount = useIsWideWindow() ? 10 : 5;

  function renderChoice({ value, label }) {
    const isSelected = value === field.value;
    return (
      <ChoiceTouchable label={label} isSelected={isSelected} onPress={() => field.onChange(value)}>
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View style={[styles.swatch, { backgroundColor: value }]}>
            {isSelected ? <Icon name="checkmark" size={18} color="onAccent" /> : null}
          </View>
        </View>
      </ChoiceTouchable>
    );
  }

  return (
    <ChoiceGrid
      label="Colour"
      choices={THEME_COLORS}
      columnCount={columnCount}
      renderChoice={renderChoice}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    ring: { padding: 2, borderRadius: RADII.full, borderWidth: 2, borderColor: colors.transparent },
    selectedRing: { borderColor: colors.text },
    swatch: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
    },
  });
}
