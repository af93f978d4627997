import { usePhotoUri } from '../../hooks/usePhotoUri';
import { CoverImage } from './CoverImage';

/** A CoverImage of a stored `photo`, which may be null. Lists keep the 'thumbnail' resolution. */
export function PlacePhoto({ photo, resolution = 'thumbnail', ...coverProps }) {
  return <CoverImage uri={usePhotoUri(photo, resolution)} {...coverProps} />;
}
