import { fromByteArray, toByteArray } from 'base64-js';
import { collection, doc, getDocs, query, where, writeBatch } from 'firebase/firestore/lite';

import { AppError } from '../../domain/AppError';

// 524,288 characters of base64. Firestore's Bytes type overflows the stack on React Native.
const CHUNK_BYTES = 384 * 1024;

/**
 * The production `MediaStore`: files as chunks in `users/{uid}/mediaChunks`. It uses Firestore
 * Lite, which keeps the chunks out of the SDK's cache and out of the stream that edits take.
 */
export function createFirestoreMediaStore({ auth, liteFirestore }, files) {
  function getChunksRef() {
    if (!auth.currentUser) throw new AppError('cloud/signed-out', 'auth.currentUser is null');
    return collection(liteFirestore, `users/${auth.currentUser.uid}/mediaChunks`);
  }

  async function fetchChunks(mediaId) {
    return (await getDocs(query(getChunksRef(), where('mediaId', '==', mediaId)))).docs;
  }

  return {
    /** Stores `bytes` atomically and resolves with their ref. An id always names the same bytes. */
    async put(mediaId, bytes) {
      const chunksRef = getChunksRef();
      const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTES));
      const batch = writeBatch(liteFirestore);
      for (let index = 0; index < chunkCount; index += 1) {
        const data = fromByteArray(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
        batch.set(doc(chunksRef, `${mediaId}_${index}`), { mediaId, index, chunkCount, data });
      }
      await batch.commit();
      return mediaId;
    },

    /** Resolves with the uri of a temporary file, which the caller moves or removes. */
    async get(ref) {
      const chunks = (await fetchChunks(ref)).map((chunk) => chunk.data());
      if (chunks.length !== chunks[0]?.chunkCount) {
        throw new AppError('media/not-found', `ref ${ref} has ${chunks.length} chunks`);
      }
      chunks.sort((first, second) => first.index - second.index);

      const uri = files.getCacheUri(`media/${encodeURIComponent(ref)}`);
      await files.writeBytes(uri, toByteArray(chunks.map(({ data }) => data).join('')));
      return uri;
    },

    async remove(ref) {
      const batch = writeBatch(liteFirestore);
      for (const chunk of await fetchChunks(ref)) batch.delete(chunk.ref);
      await batch.commit();
    },
  };
}
