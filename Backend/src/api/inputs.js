import { ErrorCode } from '@glowworm/domain/errorCodes';
import { FEELINGS } from '@glowworm/domain/feelings';
import { parseHandle } from '@glowworm/domain/handles';
import { CODE_LENGTH, parseCode, parseEmail } from '@glowworm/domain/signIn';
import { parseText } from '@glowworm/domain/text';
import { isValidTileId } from '@glowworm/domain/tiles';
import { isValidTimezone } from '@glowworm/domain/time';
import * as z from 'zod';
import { ApiError } from '../core/errors.js';

const shortString = z.string().max(1024, { abort: true });

/** Adapts a Domain parser that returns `{ [resultKey], error }`. */
function createTransform(parse, resultKey) {
  return (rawValue, parseContext) => {
    const result = parse(rawValue);
    if (result.error) parseContext.addIssue({ code: 'custom', message: result.error });
    return result[resultKey];
  };
}

export const id = z.uuid();
export const text = z.string().transform(createTransform(parseText, 'text'));
export const handle = shortString.transform(createTransform(parseHandle, 'handle'));
export const email = shortString.transform(parseEmail).pipe(z.string('expected one address'));
export const code = shortString
  .transform(parseCode)
  .pipe(z.string(`expected ${CODE_LENGTH} digits`));
export const timezone = shortString.refine(isValidTimezone, 'expected an IANA time zone');
export const tileId = shortString.refine(isValidTileId, 'expected a tile on the grid');
export const pushEndpoint = shortString.min(1).refine((value) => value.isWellFormed());
export const feeling = z.enum(FEELINGS);
export const targetType = z.enum(['pulse', 'reply']);

export function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError(ErrorCode.INVALID_INPUT, `${path.join('.') || 'input'}: ${message}`);
}
