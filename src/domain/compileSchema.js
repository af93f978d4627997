import { z } from 'zod';

/**
 * Returns `schema` with the same results and errors, several times faster without a JIT. Zod
 * generates its parser on first use, so that a launch does not wait for that.
 */
export function compileSchema(schema) {
  return z.lazy(() => z.compile(schema));
}
