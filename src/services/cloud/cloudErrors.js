import { AppError } from '../../domain/AppError';

const APP_CODE_BY_FIREBASE_CODE = {
  'permission-denied': 'cloud/denied',
  'invalid-argument': 'cloud/denied',
  unauthenticated: 'cloud/signed-out',
  unavailable: 'cloud/offline',
  'deadline-exceeded': 'cloud/offline',
  // Firestore Lite and Functions report a request that got no response with these two.
  unknown: 'cloud/offline',
  'functions/internal': 'cloud/offline',
  'functions/deadline-exceeded': 'cloud/offline',
  'functions/unauthenticated': 'cloud/sign-in-refused',
  'auth/network-request-failed': 'cloud/offline',
  'auth/user-token-expired': 'cloud/signed-out',
  'auth/user-disabled': 'cloud/signed-out',
};

/** Translates an error of any Firebase SDK into an `AppError`. */
export function toCloudError(cause) {
  if (cause instanceof AppError) return cause;
  const code = APP_CODE_BY_FIREBASE_CODE[cause.code] ?? 'cloud/unavailable';
  return new AppError(code, `Firebase failed with code ${cause.code}: ${cause.message}`, { cause });
}

export function throwCloudError(cause) {
  throw toCloudError(cause);
}
