import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../design/spacing';
import { Divider } from '../primitives/Divider';
import { Text } from '../primitives/Text';

function SheetContentView({ overline, title, hasDivider = true, children }) {
  return (
    <View style={styles.content}>
      {title ? (
        <View style={styles.header}>
          {overline ? (
            <Text variant="label" color="textMuted">
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
      ) : null}
      {title && hasDivider ? <Divider /> : null}
      {children}
    </View>
  );
}

/** Keeps its last content while the sheet slides out, so callers can clear their state on close. */
export const SheetContent = memo(SheetContentView, (_, nextProps) => !nextProps.isOpen);

const styles = StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.gutter },
  header: { gap: SPACING.xxs, paddingBottom: SPACING.lg },
});
