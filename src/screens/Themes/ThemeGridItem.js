import { useMemo } from 'react';

import { ThemeCard } from '../../components/themes/ThemeCard';
import { listNewestPhotos } from '../../domain/placeSorting';
import { useCollection } from '../../store/AppContext';
import { selectThemePlaces } from '../../store/selectors';

/** A ThemeCard that follows the places of its own theme only. */
export function ThemeGridItem({ theme, ...cardProps }) {
  const places = useCollection((collection) => selectThemePlaces(collection, theme.id));
  const photos = useMemo(() => listNewestPhotos(places), [places]);

  return (
    <ThemeCard
      theme={theme}
      placeCount={places.length}
      photos={photos}
      photoCount={photos.length}
      {...cardProps}
    />
  );
}
