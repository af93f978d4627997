import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceTouchable } from '../../components/primitives/ChoiceTouchable';
import { Icon } from '../../components/primitives/Icon';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { THEME_ICONS } from '../../domain/themeAppearance';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { ChoiceGrid } from './ChoiceGrid';

export function IconPicker() {
  const styles = useStyles(createStyles);
  const { field } = useController({ name: 'icon' });
  const color = useWatch({ name: 'color' });
  const columnCount = useIsWideWindow() ? 12 : 6;

  function renderChoice({ name, label }) {
    const isSelected = name === field.value;
    return (
      <ChoiceTouchable label={label} isSelected={isSelected} onPress={() => field.onChange(name)}>
        {isSelected ? (
          <ThemeIcon theme={{ icon: name, color }} size={LAYOUT.minTargetSize} />
        ) : (
          <View style={styles.outline}>
            <Icon name={`${name}-outline`} color="textSecondary" />
          </View>
        )}
      </ChoiceTouchable>
    );
  }

  return (
    <ChoiceGrid
      label="Icon"
      choices={THEME_ICONS}
      columnCount={columnCount}
      renderChoice={renderChoice}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    outline: {
      width: LAYOUT.minTargetSize,
      height: LAYOUT.minTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
}
