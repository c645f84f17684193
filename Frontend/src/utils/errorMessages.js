import { ErrorCode } from '@glowworm/domain/errorCodes';
import { SIGN_IN_MESSAGES } from '@glowworm/domain/signIn';
import { describeSuspension } from './format';

export const DAILY_LIMIT_MESSAGE = 'You have reached the limit until midnight.';
const UNREACHABLE_MESSAGE = 'We could not reach Glowworm. Please try again in a moment.';

const REFUSAL_MESSAGES = {
  ...SIGN_IN_MESSAGES,
  [ErrorCode.HANDLE_TAKEN]: 'That handle is taken. Try another.',
  [ErrorCode.INVALID_INPUT]: 'That did not look right to us. Please check it and try again.',
  [ErrorCode.LIMIT_REACHED]: DAILY_LIMIT_MESSAGE,
  [ErrorCode.NOT_ALLOWED]: 'That is not possible here.',
  [ErrorCode.NOT_FOUND]: 'That is no longer here.',
  [ErrorCode.WINDOW_CLOSED]: 'Roll Call has closed for tonight.',
};

export function getErrorCode(error) {
  return error.details?.code;
}

/** `overrides` maps an error code to the message for one action. */
export function describeError(error, overrides = {}) {
  const errorCode = getErrorCode(error);
  if (errorCode === ErrorCode.SUSPENDED) return describeSuspension(Date.parse(error.details.until));
  return (
    overrides[errorCode] ?? REFUSAL_MESSAGES[errorCode] ?? overrides.default ?? UNREACHABLE_MESSAGE
  );
}
