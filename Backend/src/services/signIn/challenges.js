import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { ErrorCode } from '@glowworm/domain/errorCodes';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_ADDRESS_PER_HOUR,
} from '@glowworm/domain/signIn';
import * as logger from 'firebase-functions/logger';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../../core/errors.js';
import { runTransaction } from '../../core/transactions.js';
import { composeCodeMail } from './codeMail.js';
import { computeKeyedHash } from './keyedHash.js';
import { consumeRateLimits, refundRateLimit } from './rateLimits.js';

// One IPv6 subscriber holds a whole /64, so the prefix identifies the caller.
function getCallerNetwork(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

function computeCodeHash(context, { purpose, challengeId, code }) {
  return computeKeyedHash(context, purpose, `${challengeId}:${code}`);
}

/** Mails a code that is valid for one `purpose` ('signIn' or 'deletion'). Returns its id. */
export async function sendChallenge(context, { purpose, email, ipAddress }) {
  const addressHash = computeKeyedHash(context, 'address', email);
  const callerHash = computeKeyedHash(context, 'caller', getCallerNetwork(ipAddress));
  await consumeRateLimits(context, [
    { key: addressHash, maxPerHour: MAX_CODES_PER_ADDRESS_PER_HOUR },
    { key: callerHash, maxPerHour: context.settings.callerCodeLimitPerHour },
  ]);

  const challengeId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const challengeRef = context.collections.signInChallenges.doc(challengeId);
  await challengeRef.create({
    addressHash,
    codeHash: computeCodeHash(context, { purpose, challengeId, code }),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now() + CODE_LIFETIME_MS),
  });

  try {
    await context.mailer.send({ to: email, ...composeCodeMail(purpose, code) });
  } catch (error) {
    // An SMTP error's message quotes the recipient, so only its codes are logged.
    logger.error('SMTP delivery failed.', { code: error.code, responseCode: error.responseCode });
    await Promise.all([challengeRef.delete(), refundRateLimit(context, addressHash)]);
    throw new ApiError(ErrorCode.MAIL_FAILED, 'The mail server did not accept the message.');
  }
  return challengeId;
}

/** Spends one attempt. Returns the hash of the address that a correct code proves. */
export async function verifyChallenge(context, attempt) {
  const challengeRef = context.collections.signInChallenges.doc(attempt.challengeId);
  const codeHash = computeCodeHash(context, attempt);

  // The transaction returns instead of throwing, which would roll back the attempt count.
  const addressHash = await runTransaction(context, async (transaction) => {
    const challenge = (await transaction.get(challengeRef)).data();
    if (!challenge || challenge.expiresAt.toMillis() <= context.clock.now()) return null;

    const isCorrect = timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash));
    const attemptCount = challenge.attemptCount + 1;
    if (isCorrect || attemptCount >= MAX_CODE_ATTEMPTS) transaction.delete(challengeRef);
    else transaction.update(challengeRef, { attemptCount });
    return isCorrect ? challenge.addressHash : null;
  });

  if (!addressHash) throw new ApiError(ErrorCode.CODE_REJECTED, 'code is wrong, used or expired.');
  return addressHash;
}
