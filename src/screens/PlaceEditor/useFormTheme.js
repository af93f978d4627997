import { useWatch } from 'react-hook-form';

import { useCollection } from '../../store/AppContext';
import { selectFields, selectPlaceTheme } from '../../store/selectors';

/** Returns the theme that the form has chosen, and the fields that it gives the place. */
export function useFormTheme() {
  const themeId = useWatch({ name: 'themeId' });
  const theme = useCollection((collection) => selectPlaceTheme(collection, { themeId }));
  const fields = useCollection((collection) => selectFields(collection, themeId));
  return { themeId, theme, fields };
}
