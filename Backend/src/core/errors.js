import { ErrorCode } from '@glowworm/domain/errorCodes';
import { HttpsError } from 'firebase-functions/https';

const HTTPS_CODES = {
  [ErrorCode.CODE_REJECTED]: 'permission-denied',
  [ErrorCode.HANDLE_TAKEN]: 'already-exists',
  [ErrorCode.INVALID_INPUT]: 'invalid-argument',
  [ErrorCode.LIMIT_REACHED]: 'resource-exhausted',
  [ErrorCode.MAIL_FAILED]: 'unavailable',
  [ErrorCode.NOT_ALLOWED]: 'permission-denied',
  [ErrorCode.NOT_FOUND]: 'not-found',
  [ErrorCode.RATE_LIMITED]: 'resource-exhausted',
  [ErrorCode.SUSPENDED]: 'permission-denied',
  [ErrorCode.WINDOW_CLOSED]: 'failed-precondition',
};

/** An expected refusal. The app switches on `details.code`; `message` is for developers. */
export class ApiError extends HttpsError {
  constructor(errorCode, message, details = {}) {
    super(HTTPS_CODES[errorCode], message, { code: errorCode, ...details });
  }
}

/** Has its own HTTPS code, so that the app can tell a missing token from a deleted account. */
export class UnauthenticatedError extends HttpsError {
  constructor() {
    super('unauthenticated', 'The call needs an ID token whose provider is "custom".', {
      code: ErrorCode.NOT_ALLOWED,
    });
  }
}
