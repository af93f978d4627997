import { useServices } from '../store/AppContext';

/**
 * Returns the uri of the photo's 'thumbnail' or 'full' file, or null when there is no photo or
 * the file is not on this device.
 */
export function usePhotoUri(photo, resolution) {
  const { files } = useServices();
  const relativePath = resolution === 'full' ? photo?.localUri : photo?.thumbnailUri;
  return relativePath ? files.getDocumentUri(relativePath) : null;
}
