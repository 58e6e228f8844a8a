/** The app's error type, and the log for failures that no screen can show. */

/** A failure that the user can be told about. `code` is a key of the `errors` namespace. */
export class AppError extends Error {
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : "unknown";
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes(getErrorCode(error));
}

/** Whether a request failed without any response from the API. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, "offline", "timeout");
}

/**
 * Logs that `operation` failed. Only the error's code or type is logged, because a message can
 * hold an address, an email or stored data.
 */
export function logError(operation: string, error: unknown): void {
  const errorType = error instanceof Error ? error.name : typeof error;
  console.warn(`${operation} failed: ${error instanceof AppError ? error.code : errorType}`);
}
