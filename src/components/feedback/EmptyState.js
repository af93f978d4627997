import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING } from '../../design/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsLowWindow } from '../../hooks/useIsLowWindow';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { StateIllustration } from './StateIllustration';

const COMPACT_WINDOW_HEIGHT = 700;

/** Ties a short last word to the one before it, so that it never stands alone on a line. */
function bindLastWord(text) {
  return text.replace(/ (\S{1,10})$/, '\u00A0$1');
}

/**
 * An empty, error or success state (`tone`). It fills its parent and scrolls, unless `isInline`,
 * which is for use inside a list or a sheet. `action` and `secondaryAction` are Button props.
 */
export function EmptyState({
  icon,
  tone = 'empty',
  overline,
  title,
  message,
  action,
  secondaryAction,
  isInline = false,
  children,
}) {
  const isLargeText = useIsLargeText();
  const isLowWindow = useIsLowWindow();
  const isSmallPhone = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isCompact = isSmallPhone || isInline || isLargeText;
  // The illustration goes where it would push the action out of view.
  const hasIllustration = !isLowWindow && !(isInline && isSmallPhone);
  const isError = tone === 'error';
  // Two enlarged words may not fit on one line.
  const titleText = isLargeText ? title : bindLastWord(title);
  const lastWordIndex = titleText.search(/\S*$/);
  useAnnouncement(tone === 'empty' ? null : [title, message].filter(Boolean).join('. '));

  const content = (
    <View style={[styles.content, isCompact && styles.compactContent]}>
      {hasIllustration ? (
        <StateIllustration icon={icon} tone={tone} size={isCompact ? 130 : 180} />
      ) : null}
      <View style={styles.texts}>
        {overline ? (
          <Text variant="label" color={isError ? 'danger' : 'accentText'} align="center">
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant="titleLarge"
          align="center"
          style={!isLargeText && styles.title}
        >
          {titleText.slice(0, lastWordIndex)}
          <Text variant="titleLarge" color={isError ? 'danger' : 'highlightText'} align="center">
            {titleText.slice(lastWordIndex)}
          </Text>
        </Text>
        {message ? (
          <Text color="textSecondary" align="center" style={styles.message}>
            {bindLastWord(message)}
          </Text>
        ) : null}
      </View>
      {action || secondaryAction || children ? (
        <View style={styles.actions}>
          {action ? <Button variant={isError ? 'outline' : 'primary'} {...action} /> : null}
          {secondaryAction ? <Button variant="outline" {...secondaryAction} /> : null}
          {children}
        </View>
      ) : null}
    </View>
  );

  if (isInline) return content;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xl },
  content: {
    alignItems: 'center',
    gap: SPACING.huge,
    paddingVertical: 40,
    paddingHorizontal: SPACING.xxxl,
  },
  compactContent: { gap: SPACING.xxl, paddingVertical: SPACING.xxl },
  texts: { width: '100%', maxWidth: 320, alignItems: 'center', gap: 10 },
  title: { maxWidth: 280 },
  message: { maxWidth: '100%' },
  actions: { width: '100%', maxWidth: 320, gap: 10 },
});
