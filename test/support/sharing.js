/** Returns the bytes of the file that was last handed to the share sheet. */
export function readSharedFile({ files, sharing }) {
  return files.readBytes(sharing.shareFile.mock.lastCall[0]);
}
