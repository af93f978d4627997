import { StyleSheet } from 'react-native';

import { useServices } from '../../store/AppContext';
import { useToast } from '../feedback/ToastContext';
import { Button } from './Button';

/** A text button that opens `url` in the browser. */
export function LinkButton({ label, url, style }) {
  const { links } = useServices();
  const toast = useToast();

  return (
    <Button
      role="link"
      label={label}
      icon="open-outline"
      variant="text"
      size="small"
      style={[styles.button, style]}
      onPress={() => links.openUrl(url).catch(toast.showError)}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
