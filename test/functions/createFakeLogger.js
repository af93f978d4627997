import { inspect } from 'node:util';

export function createFakeLogger() {
  const error = jest.fn();
  return { error, getOutput: () => inspect(error.mock.calls, { depth: null }) };
}
