const FUNCTIONS_PORT = 5001;
const FUNCTION_PATH = 'demo-pinfolio/us-central1/issueTestIdToken';

/**
 * An `identity` service that signs in as `subject` without a prompt. The same subject is the same
 * user on every device. The Functions emulator at `host` signs the token.
 */
export function createTestIdentity(subject, { host = '127.0.0.1' } = {}) {
  return {
    providerName: 'Apple',

    async requestIdToken({ hashedNonce }) {
      const response = await fetch(`http://${host}:${FUNCTIONS_PORT}/${FUNCTION_PATH}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { subject, hashedNonce } }),
      });
      if (!response.ok) {
        throw new Error(`issueTestIdToken responded with status ${response.status}.`);
      }
      const { result } = await response.json();
      return { provider: 'apple', idToken: result.idToken };
    },
  };
}
