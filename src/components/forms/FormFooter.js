import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Button } from '../primitives/Button';
import { ContentColumn } from '../primitives/ContentColumn';
import { FieldError } from './FieldError';

/** The form's primary Button, pinned above the keyboard. `error` is a message shown above it. */
export function FormFooter({ error, children, ...buttonProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <ContentColumn style={styles.content}>
        <FieldError message={error} />
        {children}
        <Button {...buttonProps} />
      </ContentColumn>
    </KeyboardStickyView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    footer: {
      paddingTop: SPACING.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    content: { gap: SPACING.sm },
  });
}
