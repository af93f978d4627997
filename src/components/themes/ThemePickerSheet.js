import { BottomSheet } from '../overlays/BottomSheet';
import { ThemeRadioList } from './ThemeRadioList';

/** Choosing a theme calls `onClose` and then `onSelect(theme)`. `children` follow the list. */
export function ThemePickerSheet({
  isOpen,
  title = 'Choose a theme',
  onSelect,
  onClose,
  children,
  ...listProps
}) {
  function selectTheme(theme) {
    onClose();
    onSelect(theme);
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <ThemeRadioList onSelect={selectTheme} {...listProps} />
      {children}
    </BottomSheet>
  );
}
