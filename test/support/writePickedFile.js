import { randomUUID } from 'node:crypto';

/** Writes `content`, a string or bytes, and returns `{uri, name}` as the document picker would. */
export async function writePickedFile(files, { name, content }) {
  const uri = files.getCacheUri(`${randomUUID()}/${name}`);
  await files.writeBytes(uri, Buffer.from(content));
  return { uri, name };
}
