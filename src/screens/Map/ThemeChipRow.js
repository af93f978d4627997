import { useMemo } from 'react';

import { Chip } from '../../components/primitives/Chip';
import { ChipRow } from '../../components/primitives/ChipRow';
import { LAYOUT } from '../../design/spacing';
import { formatCount, formatInteger } from '../../domain/counts';
import { hasLocation } from '../../domain/geo';
import { truncateText } from '../../domain/truncateText';

const ALL_THEMES = { id: null, name: 'All' };
// A chip cuts its label at the end, where the count is.
const MAX_NAME_LENGTH = 22;

function countPins(placesByThemeId) {
  const pinCountByThemeId = new Map();
  let totalCount = 0;
  placesByThemeId.forEach((places, themeId) => {
    const pinCount = places.filter(hasLocation).length;
    pinCountByThemeId.set(themeId, pinCount);
    totalCount += pinCount;
  });
  return pinCountByThemeId.set(ALL_THEMES.id, totalCount);
}

/** `selectedThemeId` and the argument of `onSelect` are null for all themes. */
export function ThemeChipRow({ themes, placesByThemeId, selectedThemeId, onSelect }) {
  const pinCountByThemeId = useMemo(() => countPins(placesByThemeId), [placesByThemeId]);
  if (themes.length === 0) return null;

  return (
    <ChipRow inset={LAYOUT.floatingGutter}>
      {[ALL_THEMES, ...themes].map(({ id, name, color }) => {
        const pinCount = pinCountByThemeId.get(id) ?? 0;
        return (
          <Chip
            key={id ?? 'all'}
            label={`${truncateText(name, MAX_NAME_LENGTH)} · ${formatInteger(pinCount)}`}
            accessibilityLabel={`${name}, ${formatCount(pinCount, 'pinned place')}`}
            dotColor={color}
            isFloating
            isSelected={id === selectedThemeId}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </ChipRow>
  );
}
