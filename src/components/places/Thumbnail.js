import { RADII } from '../../design/spacing';
import { PlacePhoto } from './PlacePhoto';

export function Thumbnail({ photo, theme, size = 64 }) {
  return (
    <PlacePhoto
      photo={photo}
      theme={theme}
      iconSize={Math.round(size / 3)}
      style={{ width: size, height: size, borderRadius: RADII.medium }}
    />
  );
}
