import { randomUUID } from 'node:crypto';
import { registerMember } from '../../dev/seed/members.js';

export const LONDON_TILE_ID = '3144_2487';
export const NAIROBI_TILE_ID = '1971_4816';

export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

export async function runSequentially(count, operation) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await operation(index));
  return results;
}

export function extractCode(message) {
  return message.text.match(/\b\d{8}\b/)[0];
}

/** Helpers that set up and inspect the database behind `context`. */
export function createColony(context) {
  function createMember(options) {
    const handle = `owl_${randomUUID().slice(0, 8)}`;
    return registerMember(context, { email: `${handle}@example.com`, handle, ...options });
  }
  const createMembers = (count, options) => runConcurrently(count, () => createMember(options));

  async function readCollection(name) {
    const snapshot = await context.db.collection(name).get();
    return snapshot.docs.map((row) => ({ id: row.id, ...row.data() }));
  }

  return {
    context,
    createMember,
    createMembers,
    createModerator: () => createMember({ role: 'moderator' }),
    readCollection,
    readDocument: async (path) => (await context.db.doc(path).get()).data(),
    countDocuments: async (name) => (await readCollection(name)).length,
    async readPublishedTiles() {
      const regions = await readCollection('mapRegions');
      return Object.assign({}, ...regions.map((region) => region.tiles));
    },
    /** One pulse, its author and another member. */
    async createThread(text) {
      const [author, reader] = await createMembers(2);
      return { author, reader, pulseId: await author.createPulse(text) };
    },
    /** Returns the three new members whose reports hid the post. */
    async hidePost(targetType, targetId, reason) {
      const reporters = await createMembers(3);
      for (const reporter of reporters) await reporter.fileReport(targetType, targetId, reason);
      return reporters;
    },
    /** Returns the new members, who dropped one of `feelings` each. */
    async dropFeelings(tileId, feelings) {
      const members = await createMembers(feelings.length);
      await runConcurrently(members.length, (index) =>
        members[index].call('dropFeeling', { tileId, feeling: feelings[index] }),
      );
      return members;
    },
  };
}
