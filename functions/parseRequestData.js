import { HttpsError } from 'firebase-functions/v2/https';

/** Returns the validated `request.data`, or throws `invalid-argument` naming the parameter. */
export function parseRequestData(schema, request) {
  const result = schema.safeParse(request.data);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new HttpsError('invalid-argument', `${['data', ...path].join('.')}: ${message}`);
}
