import { AppError } from '../domain/AppError';

/** Runs `operation` and turns a native module's error into an AppError with `code`. */
export async function rethrowAs(code, message, operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError(code, message, { cause });
  }
}
