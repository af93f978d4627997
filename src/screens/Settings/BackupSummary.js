import { Banner } from '../../components/feedback/Banner';
import { ListItem } from '../../components/primitives/ListItem';
import { Text } from '../../components/primitives/Text';
import { formatCount } from '../../domain/counts';
import { formatNames } from '../../domain/formatNames';

function formatFileSize(byteCount) {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${Math.round(byteCount / 1e6)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

/** `backup` is the result of `createBackup`. */
export function BackupSummary({ backup }) {
  const { byteCount, themeCount, placeCount, photoCount, placeNamesWithoutPhoto } = backup;

  return (
    <>
      <ListItem
        title={formatCount(placeCount, 'place')}
        caption={`${formatCount(themeCount, 'theme')} · ${formatCount(photoCount, 'photo')}`}
        value={formatFileSize(byteCount)}
        icon="archive-outline"
      />
      {placeNamesWithoutPhoto.length > 0 ? (
        <Banner
          icon="image-outline"
          message={`${formatCount(placeNamesWithoutPhoto.length, 'photo is', 'photos are')} not on this device, and not in the backup: ${formatNames(placeNamesWithoutPhoto)}. Let sync finish, then back up again.`}
        />
      ) : null}
      <Text color="textSecondary">
        Save it somewhere other than this device, such as a cloud drive or your computer. Anyone who
        has the file can read it.
      </Text>
    </>
  );
}
