/** An `identity` service for the fake cloud, which takes the token itself as the uid. */
export function createFakeIdentity(subject = 'collector') {
  return {
    providerName: 'Apple',
    requestIdToken: async () => ({ provider: 'apple', idToken: subject }),
  };
}
