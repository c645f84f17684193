import assert from 'node:assert/strict';
import { test } from 'node:test';
import { USER_DATA } from '@glowworm/backend/src/services/deletion/dataOwnership.js';
import { createClient } from '../../dev/seed/members.js';
import { createActiveMember } from '../support/activeMember.js';
import { LONDON_TILE_ID } from '../support/colony.js';
import { findMentions } from '../support/databaseScan.js';
import { assertInvariants } from '../support/invariants.js';
import { signInByMail } from '../support/signIn.js';
import { assertRefused, countOutcomes, createBackend } from '../support/testBackend.js';

const INJECTED_FAULT = new Error('injected fault');
// One query per list entry, then one for the pending deletions.
const QUERY_STEP_COUNT = USER_DATA.length + 1;

async function setUpActiveMember(t) {
  const backend = await createBackend(t);
  const scenario = await createActiveMember(backend);
  await backend.context.auth.createUser({ uid: scenario.member.id });

  return {
    ...scenario,
    backend,
    deleteAccount: (context = backend.context) =>
      createClient(context, scenario.member.id).call('deleteAccount', {
        handle: scenario.member.handle,
      }),
    async assertNothingRemains() {
      assert.deepEqual(await findMentions(backend.context, scenario.identifiers), []);
    },
  };
}

/** Returns a context that throws on the query for `userId` with the given index. */
function createFailingContext(context, userId, failingQueryIndex) {
  let queryIndex = -1;
  const entries = Object.entries(context.collections).map(([name, collection]) => {
    function where(field, operator, value) {
      if (value === userId) queryIndex += 1;
      if (queryIndex === failingQueryIndex) throw INJECTED_FAULT;
      return collection.where(field, operator, value);
    }
    return [name, { where, doc: (id) => collection.doc(id) }];
  });
  return { ...context, collections: Object.fromEntries(entries) };
}

test('the scenario puts data under every entry of the ownership list', async (t) => {
  const { backend, member } = await setUpActiveMember(t);
  for (const { collection, field } of USER_DATA) {
    const rows = await backend.context.db
      .collection(collection)
      .where(field, '==', member.id)
      .get();
    assert.ok(rows.size > 0, `${collection}.${field}`);
  }
});

test('deletion leaves no mention of the member in Firestore or Auth', async (t) => {
  const { deleteAccount, assertNothingRemains } = await setUpActiveMember(t);
  await deleteAccount();
  await assertNothingRemains();
});

test("deletion corrects other members' counts and keeps their data", async (t) => {
  const { backend, friendPulseId, deleteAccount } = await setUpActiveMember(t);
  await backend.runJobs();
  await deleteAccount();
  await backend.runJobs();

  const { replyCount, reactionCounts } = await backend.readDocument(`pulses/${friendPulseId}`);
  assert.deepEqual([replyCount, reactionCounts.calm, reactionCounts.sad], [1, 1, 0]);
  assert.deepEqual(await backend.readPublishedTiles(), { [LONDON_TILE_ID]: { calm: 3 } });
  await assertInvariants(backend.context.db);
});

for (let stepIndex = 0; stepIndex < QUERY_STEP_COUNT; stepIndex += 1) {
  test(`the job finishes a deletion that failed at step ${stepIndex + 1}`, async (t) => {
    const { backend, member, deleteAccount, assertNothingRemains } = await setUpActiveMember(t);
    await assert.rejects(
      deleteAccount(createFailingContext(backend.context, member.id, stepIndex)),
      INJECTED_FAULT,
    );
    await backend.runJobs();
    await assertNothingRemains();
    await assertInvariants(backend.context.db);
  });
}

test('a second call finishes a deletion that failed at the Auth step', async (t) => {
  const { backend, deleteAccount, assertNothingRemains } = await setUpActiveMember(t);
  const auth = { deleteUser: () => Promise.reject(INJECTED_FAULT) };
  await assert.rejects(deleteAccount({ ...backend.context, auth }), INJECTED_FAULT);
  await deleteAccount();
  await assertNothingRemains();
});

test('an account made during an unfinished deletion survives the job', async (t) => {
  const { backend, member, deleteAccount } = await setUpActiveMember(t);
  await assert.rejects(deleteAccount(createFailingContext(backend.context, member.id, 0)));
  const newUserId = await signInByMail(backend, member.email);
  await backend.runJobs();
  assert.notEqual(newUserId, member.id);
  assert.equal(await signInByMail(backend, member.email), newUserId);
});

test("a deletion that races with the member's posts and others' replies and reactions ends clean", async (t) => {
  const backend = await createBackend(t);
  const { author, reader, pulseId } = await backend.createThread();
  const readerPulseId = await reader.createPulse();
  const others = await backend.createMembers(20);
  const actOnPulse = (other, index) =>
    index % 2 ? other.createReply(pulseId) : other.call('react', { pulseId, feeling: 'calm' });

  const {
    OK,
    NOT_FOUND = 0,
    NOT_ALLOWED = 0,
  } = await countOutcomes([
    ...others.slice(0, 10).map(actOnPulse),
    author.createPulse(),
    author.call('deleteAccount', { handle: author.handle }),
    author.createReply(readerPulseId),
    author.call('react', { pulseId: readerPulseId, feeling: 'sad' }),
    ...others.slice(10).map(actOnPulse),
  ]);
  assert.equal(OK + NOT_FOUND + NOT_ALLOWED, 24);
  assert.deepEqual(await findMentions(backend.context, [author.id, author.handle, pulseId]), []);
  await assertInvariants(backend.context.db);
});

for (const input of [{ handle: 'someone_else' }, {}]) {
  test(`deleteAccount(${JSON.stringify(input)}) deletes no member`, async (t) => {
    const backend = await createBackend(t);
    await assertRefused(
      (await backend.createMember()).call('deleteAccount', input),
      'INVALID_INPUT',
    );
    assert.equal(await backend.countDocuments('users'), 1);
  });
}

test('a user without a handle can delete', async (t) => {
  const backend = await createBackend(t);
  const user = await backend.createMember({ handle: null });
  await user.call('deleteAccount');
  assert.deepEqual(await findMentions(backend.context, [user.id]), []);
});
