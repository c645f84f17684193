import assert from 'node:assert/strict';
import { DAILY_LIMITS } from '@glowworm/domain/limits';
import { getRollCall } from '@glowworm/domain/rollCall';
import { runConcurrently } from './colony.js';
import { findMentions } from './databaseScan.js';
import { assertInvariants } from './invariants.js';
import { createRandom } from './random.js';
import { SimulatedMember, TIMEZONES } from './SimulatedMember.js';

const MEMBER_COUNT = 50;
const MODERATOR_COUNT = 4;
const ACTIONS_PER_MEMBER_PER_ROUND = 8;

/**
 * Each round moves the clock to some zone's next Roll Call, then runs every member at once, with
 * the jobs racing them. The seed fixes each member's choices, but not how they interleave.
 * Returns the number of accepted calls by callable name.
 */
export async function runSimulation(backend, { seed, actionCount, onRound }) {
  const sharedState = {
    backend,
    posts: [],
    handles: [],
    deletedIdentifiers: [],
    acceptedCounts: {},
    dailySendCounts: {},
  };
  const members = await runConcurrently(MEMBER_COUNT, async (index) => {
    const member = new SimulatedMember(
      sharedState,
      createRandom(`${seed}:${index}`),
      index < MODERATOR_COUNT,
    );
    await member.signUp();
    return member;
  });

  const roundCount = Math.ceil(actionCount / MEMBER_COUNT / ACTIONS_PER_MEMBER_PER_ROUND);
  for (let round = 0; round < roundCount; round += 1) {
    const { nextOpensAt } = getRollCall(backend.clock.now(), TIMEZONES[round % TIMEZONES.length]);
    backend.clock.setTime(new Date(nextOpensAt).toISOString());
    await Promise.all([
      backend.runJobs(),
      ...members.map((member) => member.runActions(ACTIONS_PER_MEMBER_PER_ROUND)),
    ]);
    await backend.runJobs();
    await assertInvariants(backend.context.db);
    onRound?.(round + 1, roundCount);
  }

  for (const [key, count] of Object.entries(sharedState.dailySendCounts)) {
    assert.ok(count <= DAILY_LIMITS[key.split(' ')[0]], `${count} accepted for ${key}`);
  }
  assert.deepEqual(await findMentions(backend.context, sharedState.deletedIdentifiers), []);
  return sharedState.acceptedCounts;
}
