import { formatCount } from '../../domain/counts';

/** Lists what the restore of `plan` changes, as `{icon, countText, effect}`. */
export function listChanges({ themes, places }) {
  const changes = [
    { icon: 'albums-outline', count: themes.addedCount, noun: 'theme', effect: 'added' },
    { icon: 'location-outline', count: places.addedCount, noun: 'place', effect: 'added' },
    { icon: 'image-outline', count: places.photoCount, noun: 'photo', effect: 'added' },
    { icon: 'create-outline', count: themes.updatedCount, noun: 'theme', effect: 'updated' },
    { icon: 'create-outline', count: places.updatedCount, noun: 'place', effect: 'updated' },
  ];
  return changes
    .filter(({ count }) => count > 0)
    .map(({ count, noun, ...change }) => ({ ...change, countText: formatCount(count, noun) }));
}
