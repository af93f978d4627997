import { resolveThemeIcon } from '../../domain/themeAppearance';
import { Icon } from '../primitives/Icon';

/** The outline glyph of a theme's icon. Props other than `icon` go to Icon. */
export function ThemeGlyph({ icon, ...iconProps }) {
  return <Icon name={`${resolveThemeIcon(icon)}-outline`} {...iconProps} />;
}
