import { Platform, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../design/spacing';
import { ContentColumn } from '../primitives/ContentColumn';

// The height of FormFooter, which sits on the keyboard, plus room for an error message.
const FOCUSED_INPUT_OFFSET = 124;

/** Keeps the focused input above the keyboard and the FormFooter that follows this view. */
export function FormScrollView({ hasGutter = false, contentStyle, children, ...scrollViewProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ ios: 'interactive', default: 'none' })}
      style={styles.scrollView}
      {...scrollViewProps}
    >
      <ContentColumn hasGutter={hasGutter} style={[styles.content, contentStyle]}>
        {children}
      </ContentColumn>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingBottom: SPACING.huge },
});
