import { StyleSheet } from 'react-native';

import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Text } from '../../components/primitives/Text';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { formatCount, formatInteger } from '../../domain/counts';

export function GroupHeader({ theme, resultCount }) {
  const styles = useStyles(createStyles);

  return (
    <ContentColumn
      accessible
      role="heading"
      aria-label={`${theme.name}, ${formatCount(resultCount, 'result')}`}
      style={styles.header}
    >
      <ThemeIcon theme={theme} size={28} />
      <Text variant="subheading" numberOfLines={1} style={styles.name}>
        {theme.name}
      </Text>
      <Text variant="label" color="textMuted">
        {formatInteger(resultCount)}
      </Text>
    </ContentColumn>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingTop: SPACING.xl,
      paddingBottom: SPACING.sm,
      backgroundColor: colors.background,
    },
    name: { flex: 1 },
  });
}
