import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '../../components/places/Thumbnail';
import { Button } from '../../components/primitives/Button';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Divider } from '../../components/primitives/Divider';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const IMAGE_SIZE = 44;
const URGENT_DAYS_LEFT = 3;

function getCaption({ place, theme, placeItems }) {
  if (place) return theme.name;
  return placeItems.length > 0 ? `Theme with ${formatCount(placeItems.length, 'place')}` : 'Theme';
}

/** `row` is an item of `listRecentlyDeleted`, with `isExpanded` or `isNested` where they apply. */
export function DeletedRow({ row, isRestoring, onRestore, onToggle }) {
  const { place, theme, placeItems, daysLeft, isExpanded = false, isNested } = row;
  const { name } = place ?? theme;
  const caption = getCaption(row);
  const daysLeftText = `${formatCount(daysLeft, 'day')} left`;
  const label = `${name}, ${caption}, ${daysLeftText}`;
  const isLargeText = useIsLargeText();
  const isExpandable = placeItems?.length > 0;
  const summaryStyle = [styles.summary, !isLargeText && styles.filler];

  const summary = (
    <>
      {place ? (
        <Thumbnail photo={place.photo} theme={theme} size={IMAGE_SIZE} />
      ) : (
        <ThemeIcon theme={theme} size={IMAGE_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        {isNested ? null : (
          <>
            <View style={styles.captionRow}>
              <Text
                variant="caption"
                color={isExpandable ? 'accentText' : 'textSecondary'}
                numberOfLines={isExpandable ? undefined : 1}
                style={styles.caption}
              >
                {caption}
              </Text>
              {isExpandable ? (
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={14}
                  color="accentText"
                />
              ) : null}
            </View>
            <Text variant="label" color={daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'textMuted'}>
              {daysLeftText}
            </Text>
          </>
        )}
      </View>
    </>
  );

  return (
    <ContentColumn>
      <View style={isNested && styles.nested}>
        <View style={!isLargeText && styles.row}>
          {isExpandable ? (
            <Touchable
              label={label}
              aria-expanded={isExpanded}
              onPress={onToggle}
              style={summaryStyle}
            >
              {summary}
            </Touchable>
          ) : (
            <View accessible aria-label={label} style={summaryStyle}>
              {summary}
            </View>
          )}
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${name}`}
            variant={isNested ? 'text' : 'outline'}
            size="small"
            isLoading={isRestoring}
            onPress={onRestore}
            style={isLargeText && styles.buttonBelow}
          />
        </View>
        <Divider />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  nested: { marginLeft: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  buttonBelow: {
    alignSelf: 'flex-start',
    marginStart: IMAGE_SIZE + SPACING.lg,
    marginBottom: SPACING.lg,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  filler: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  caption: { flexShrink: 1 },
});
