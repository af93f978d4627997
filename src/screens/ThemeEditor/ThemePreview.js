import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ThemeGradient } from '../../components/themes/ThemeGradient';
import { RADII } from '../../design/spacing';

export function ThemePreview() {
  const [icon, color] = useWatch({ name: ['icon', 'color'] });
  return <ThemeGradient theme={{ icon, color }} iconSize={48} style={styles.preview} />;
}

const styles = StyleSheet.create({
  preview: { height: 120, borderRadius: RADII.large, overflow: 'hidden' },
});
