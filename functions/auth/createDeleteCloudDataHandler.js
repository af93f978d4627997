import { HttpsError } from 'firebase-functions/v2/https';

/** Erases the caller's documents and Auth user. Repeating the call finishes an interrupted one. */
export function createDeleteCloudDataHandler({ auth, firestore }) {
  async function deleteUserIfPresent(uid) {
    try {
      await auth.deleteUser(uid);
    } catch (error) {
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  return async function handleDeleteCloudData(request) {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'deleteCloudData requires a signed-in caller.');
    }
    const profileRef = firestore.doc(`users/${request.auth.uid}`);

    // The rules refuse writes without a profile, so no device can upload during the deletion.
    await profileRef.delete();
    await firestore.recursiveDelete(profileRef);
    // Last, so that the caller can still authenticate to retry after a failure above.
    await deleteUserIfPresent(request.auth.uid);
    return {};
  };
}
