import { readFile } from 'node:fs/promises';
import { runJob } from '@glowworm/backend/src/api/jobs.js';
import { FEELINGS } from '@glowworm/domain/feelings';
import { DROP_REPLACEMENT_MS, MIN_TILE_MEMBER_COUNT } from '@glowworm/domain/feelingsMap';
import { toRadians } from '@glowworm/domain/geo';
import { getTileId, TILE_DEGREES } from '@glowworm/domain/tiles';
import { MINUTE_MS } from '@glowworm/domain/time';
import { TEST_LOGINS } from '../config.js';
import { createClient, registerMember } from './members.js';

const SPIRAL_STEP_DEGREES = 0.7 * TILE_DEGREES;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** The seed goes through the real callables, with the clock set back by `ageMs`. */
function createPastClient(context, member, ageMs) {
  return createClient({ ...context, clock: { now: () => Date.now() - ageMs } }, member.id);
}

async function seedPulse(context, members, pulse) {
  const { by, minutesAgo, text, feelings = {}, replies = [], reports = [] } = pulse;
  const others = members.filter(({ handle, isTestLogin }) => handle !== by && !isTestLogin);
  const findMember = (handle) => members.find((member) => member.handle === handle);
  const getClient = (member, ageRatio) =>
    createPastClient(context, member, Math.round(minutesAgo * MINUTE_MS * ageRatio));

  async function seedReports(targetType, targetId, reasons) {
    for (const [index, reason] of reasons.entries()) {
      await getClient(others[index], 0.1).fileReport(targetType, targetId, reason);
    }
  }

  const pulseId = await getClient(findMember(by), 1).createPulse(text);
  const reactions = Object.entries(feelings).flatMap(([name, count]) => Array(count).fill(name));
  for (const [index, feeling] of reactions.entries()) {
    await getClient(others[index], 0.5).call('react', { pulseId, feeling });
  }
  for (const [index, [handle, replyText, replyReports = []]] of replies.entries()) {
    const author = getClient(findMember(handle), 0.8 - 0.2 * index);
    await seedReports('reply', await author.createReply(pulseId, replyText), replyReports);
  }
  await seedReports('pulse', pulseId, reports);
}

/** Spirals out from the city centre, with more drops near the middle. */
function listCityDrops({ latitude, longitude, tileCount }, cityIndex) {
  return Array.from({ length: tileCount }, (_, tileIndex) => {
    const radius = Math.sqrt(tileIndex) * SPIRAL_STEP_DEGREES;
    const angle = tileIndex * GOLDEN_ANGLE;
    const tileId = getTileId({
      latitude: latitude + radius * Math.sin(angle),
      longitude: longitude + (radius * Math.cos(angle)) / Math.cos(toRadians(latitude)),
    });
    const dropCount = MIN_TILE_MEMBER_COUNT + Math.floor(tileCount / (tileIndex + 1));
    return Array.from({ length: dropCount }, (__, dropIndex) => {
      const minorityShift = dropIndex % 3 === 2 ? dropIndex : 0;
      return {
        tileId,
        feeling: FEELINGS[(cityIndex + tileIndex + minorityShift) % FEELINGS.length],
      };
    });
  }).flat();
}

async function seedDrops(context, members, cities) {
  const drops = cities.flatMap(listCityDrops);

  async function seedMemberDrops(member, memberIndex) {
    const ownDrops = drops.filter((drop, index) => index % members.length === memberIndex);
    for (const [index, drop] of ownDrops.entries()) {
      const ageMs = (ownDrops.length - index) * DROP_REPLACEMENT_MS;
      await createPastClient(context, member, ageMs).call('dropFeeling', drop);
    }
  }
  await Promise.all(members.map(seedMemberDrops));
}

export async function seedColony(context) {
  const content = JSON.parse(await readFile(new URL('content.json', import.meta.url)));
  const [member, , ...sampleMembers] = await Promise.all(
    [
      { email: TEST_LOGINS.member, handle: 'moth_12' },
      { email: TEST_LOGINS.moderator, handle: 'harbor_1', role: 'moderator' },
      ...content.handles.map((handle) => ({ email: `${handle}@glowworm.test`, handle })),
    ].map((account) => registerMember(context, account)),
  );

  const authors = [{ ...member, isTestLogin: true }, ...sampleMembers];
  const oldestFirst = content.pulses.toSorted((a, b) => b.minutesAgo - a.minutesAgo);
  for (const pulse of oldestFirst) await seedPulse(context, authors, pulse);
  await seedDrops(context, sampleMembers, content.cities);
  await runJob(context, 'publishAggregates');
}
