import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { CAPPED_FONT_SCALE } from '../../design/typography';
import { useStyles } from '../../design/useStyles';
import { useIsLowWindow } from '../../hooks/useIsLowWindow';
import { ContentColumn } from '../primitives/ContentColumn';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const TAB_ICONS = {
  Themes: 'albums-outline',
  Map: 'map-outline',
  Search: 'search-outline',
  Settings: 'settings-outline',
};

/** Use as `tabBar={(props) => <TabBar {...props} />}`: the navigator calls it as a function. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const isLowWindow = useIsLowWindow();

  function selectRoute(route, isActive) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ContentColumn role="tablist" hasGutter={false} style={styles.row}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'text' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isActive}
              feedback="icon"
              onPress={() => selectRoute(route, isActive)}
              style={[styles.tab, isLowWindow && styles.lowTab]}
            >
              <Icon name={TAB_ICONS[route.name]} size={22} color={color} />
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={CAPPED_FONT_SCALE}
              >
                {route.name}
              </Text>
              <View style={[styles.dot, isActive && styles.activeDot]} />
            </Touchable>
          );
        })}
      </ContentColumn>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    bar: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    row: { flexDirection: 'row' },
    tab: {
      flex: 1,
      minHeight: 62,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xxs,
      paddingTop: 2,
    },
    lowTab: { minHeight: LAYOUT.minTargetSize, flexDirection: 'row', gap: SPACING.sm },
    dot: { width: 4, height: 4, borderRadius: RADII.full },
    activeDot: { backgroundColor: colors.accentIcon },
  });
}
