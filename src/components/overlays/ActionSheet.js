import { ListItem } from '../primitives/ListItem';
import { BottomSheet } from './BottomSheet';

/**
 * `actions` is a list of {label, icon, caption, isDestructive, disabled, onPress}. Choosing one
 * calls `onClose` and then its `onPress`.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      {actions.map((action, index) => (
        <ListItem
          key={action.label}
          title={action.label}
          caption={action.caption}
          icon={action.icon}
          trailingIcon={null}
          variant={action.isDestructive ? 'destructive' : 'default'}
          hasDivider={index < actions.length - 1}
          disabled={action.disabled}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
