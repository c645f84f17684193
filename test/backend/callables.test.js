import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { CALLABLES, invokeCallable } from '@glowworm/backend/src/api/callables.js';
import * as fc from 'fast-check';
import { LONDON_TILE_ID } from '../support/colony.js';
import { dumpDatabase } from '../support/databaseScan.js';
import { assertRefused, createBackend } from '../support/testBackend.js';

const id = randomUUID();
const VALID_INPUTS = {
  requestSignInCode: { email: 'owl@example.com', adult: true },
  confirmSignInCode: { challengeId: id, code: '01234567' },
  claimHandle: { handle: 'moth', timezone: 'UTC' },
  updateSettings: { timezone: 'UTC', notifyReplies: false },
  dismissHelpOffer: {},
  createPulse: { id, text: 'Hello.' },
  createReply: { id, pulseId: id, text: 'Hello.' },
  deletePulse: { id },
  deleteReply: { id },
  react: { pulseId: id, feeling: 'calm' },
  dropFeeling: { tileId: LONDON_TILE_ID, feeling: 'calm' },
  rollCallCheckIn: {},
  markNotificationsRead: { ids: [id] },
  report: { targetType: 'pulse', targetId: id, reason: 'spam' },
  setBlock: { handle: 'moth', blocked: true },
  resolveReports: { targetType: 'pulse', targetId: id, action: 'remove' },
  setSuspension: { handle: 'moth', term: 'week' },
  exportAccount: {},
  deleteAccount: { handle: 'moth' },
};
const MALFORMED_VALUES = [
  null,
  7,
  '',
  ' ',
  '\ud800',
  'x'.repeat(100_000),
  ['a/b'],
  { toString: 1 },
];
const SIGNED_IN_NAMES = Object.keys(CALLABLES).filter((name) => !name.endsWith('SignInCode'));

function listMalformedInputs(validInput) {
  const withBadField = Object.keys(validInput).flatMap((field) =>
    MALFORMED_VALUES.map((value) => ({ ...validInput, [field]: value })),
  );
  return ['text', 7, true, [], { ...validInput, role: 'moderator' }, ...withBadField];
}

for (const name of Object.keys(CALLABLES)) {
  test(`malformed input to ${name} is INVALID_INPUT and changes nothing`, async (t) => {
    const backend = await createBackend(t);
    const moderator = await backend.createModerator();
    const before = await dumpDatabase(backend.context.db);
    for (const input of listMalformedInputs(VALID_INPUTS[name])) {
      await assertRefused(moderator.call(name, input), 'INVALID_INPUT');
    }
    assert.deepEqual(await dumpDatabase(backend.context.db), before);
  });
}

test('no JSON value in any field causes an internal error', async (t) => {
  const moderator = await (await createBackend(t)).createModerator();
  const values = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
    seed: 1,
    numRuns: 30,
  });
  for (const [name, input] of Object.entries(VALID_INPUTS)) {
    for (const field of Object.keys(input)) {
      for (const value of [...values, '__abc__', 'a/b', '..']) {
        await moderator
          .call(name, { ...input, [field]: value })
          .catch((error) => assert.ok(error.details?.code, error));
      }
    }
  }
});

for (const provider of [null, 'anonymous', 'password']) {
  test(`a caller with ${provider ?? 'no'} token is NOT_ALLOWED`, async (t) => {
    const { context, createModerator } = await createBackend(t);
    const { id: uid } = await createModerator();
    const auth = provider && { uid, token: { firebase: { sign_in_provider: provider } } };
    for (const name of SIGNED_IN_NAMES) {
      await assertRefused(
        invokeCallable(context, name, { auth, data: VALID_INPUTS[name] }),
        'NOT_ALLOWED',
      );
    }
  });
}

test('the token of a deleted account can call nothing', async (t) => {
  const backend = await createBackend(t);
  const member = await backend.createModerator();
  await member.call('deleteAccount', { handle: member.handle });
  for (const name of SIGNED_IN_NAMES)
    await assertRefused(member.call(name, VALID_INPUTS[name]), 'NOT_ALLOWED');
  assert.deepEqual(await dumpDatabase(backend.context.db), {});
});

for (const name of ['resolveReports', 'setSuspension']) {
  test(`a member calling ${name} is NOT_ALLOWED`, async (t) => {
    const member = await (await createBackend(t)).createMember();
    await assertRefused(member.call(name, VALID_INPUTS[name]), 'NOT_ALLOWED');
  });
}

test('a code is not sent without the claim to be an adult', async (t) => {
  const { callSignedOut } = await createBackend(t);
  await assertRefused(
    callSignedOut('requestSignInCode', { email: 'owl@example.com', adult: false }),
    'INVALID_INPUT',
  );
});
