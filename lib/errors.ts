import { errorStrings } from '@/constants/strings/errors';

type ErrorCode = keyof typeof errorStrings.byCode;

/** An expected failure. `message` is technical; `code` selects the text that the user sees. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

/** Returns the user-facing text for `error`, and logs it when it is not an `AppError`. */
export function reportError(error: unknown): string {
  if (error instanceof AppError) return errorStrings.byCode[error.code];
  console.error(error);
  return errorStrings.unexpected;
}
