import { ErrorCode } from '@glowworm/domain/errorCodes';
import { SIGN_IN_MESSAGES } from '@glowworm/domain/signIn';
import * as z from 'zod';
import { ApiError } from '../../core/errors.js';
import {
  deleteAccountByCode,
  requestDeletionCode,
} from '../../services/deletion/accountDeletion.js';
import { getClientIpAddress } from '../clientAddress.js';
import { code, email, id, parseInput } from '../inputs.js';

export const DELETION_PAGE = { slug: 'delete-account', title: 'Delete your account' };

const EMAIL_FORM = z.object({ email });
const CODE_FORM = z.object({ challengeId: id, code });

function createView(paragraph, form) {
  return { ...DELETION_PAGE, sections: [{ paragraphs: [paragraph] }], form };
}

function createEmailView(formState) {
  return createView(
    'This erases your account and everything that you made in Glowworm, at once and for good. First we mail you a code, to be sure that the account is yours.',
    {
      name: 'email',
      label: 'E-mail address',
      inputMode: 'email',
      autocomplete: 'email',
      submitLabel: 'Send me a code',
      ...formState,
    },
  );
}

function createCodeView(formState) {
  return createView('We have sent you a code. The next step cannot be undone.', {
    name: 'code',
    label: 'Code',
    inputMode: 'numeric',
    autocomplete: 'one-time-code',
    submitLabel: 'Delete everything',
    ...formState,
  });
}

function describeRefusal(error, invalidInputMessage) {
  if (!(error instanceof ApiError)) throw error;
  const errorCode = error.details.code;
  return errorCode === ErrorCode.INVALID_INPUT ? invalidInputMessage : SIGN_IN_MESSAGES[errorCode];
}

async function submitEmail(context, request) {
  try {
    const challengeId = await requestDeletionCode(context, {
      ...parseInput(EMAIL_FORM, request.body),
      ipAddress: getClientIpAddress(request),
    });
    return createCodeView({ challengeId });
  } catch (error) {
    const message = describeRefusal(error, SIGN_IN_MESSAGES.invalidEmail);
    return createEmailView({ value: request.body?.email, error: message });
  }
}

async function submitCode(context, { body }) {
  try {
    const wasDeleted = await deleteAccountByCode(context, parseInput(CODE_FORM, body));
    return createView(
      wasDeleted
        ? 'Your account and everything in it are gone.'
        : 'That address has no Glowworm account, so there was nothing to delete.',
    );
  } catch (error) {
    const message = describeRefusal(error, SIGN_IN_MESSAGES.invalidCode);
    return createCodeView({ challengeId: body.challengeId, error: message });
  }
}

export async function getDeletionView(context, request) {
  if (request.method !== 'POST') return createEmailView();
  return request.body?.challengeId ? submitCode(context, request) : submitEmail(context, request);
}
