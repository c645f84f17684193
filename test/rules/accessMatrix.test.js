import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COLLECTION_NAMES } from '@glowworm/backend/src/core/context.js';
import { backend, connectAs, isAllowed } from './rulesFixture.js';

const [owner, otherMember, deletedMember] = await backend.createMembers(3);
await deletedMember.call('deleteAccount', { handle: deletedMember.handle });
const pulseId = await owner.createPulse();

const CLIENTS = {
  signedOut: connectAs(null),
  anonymousToken: connectAs(owner, 'anonymous'),
  deletedMember: connectAs(deletedMember),
  owner: connectAs(owner),
  otherMember: connectAs(otherMember),
  moderator: connectAs(await backend.createModerator()),
};
const OWNER = ['owner'];
const MEMBERS = ['owner', 'otherMember', 'moderator'];
const MODERATOR = ['moderator'];

// Who may get the owner's document, and list by `ownerField`. Any other collection allows nobody.
const ACCESS = {
  users: { id: owner.id, get: OWNER },
  pulses: { id: pulseId, ownerField: 'authorId', get: MEMBERS, list: OWNER },
  replies: {
    ownerField: 'authorId',
    fields: { pulseId, status: 'visible' },
    get: MEMBERS,
    list: OWNER,
  },
  reactions: { id: `${pulseId}_${owner.id}`, get: OWNER },
  dailyCounts: { id: `${owner.id}_2027-01-07`, get: OWNER },
  checkIns: { id: `${owner.id}_2027-01-07`, get: OWNER },
  notifications: { get: OWNER, list: OWNER },
  feelingDrops: { get: OWNER, list: OWNER },
  blocks: { fields: { blockedUserId: otherMember.id }, get: OWNER, list: OWNER },
  reports: { ownerField: 'reporterId' },
  mapRegions: { get: MEMBERS, list: MEMBERS },
  mapSummaries: { get: MEMBERS },
  rollCallTotals: { get: MEMBERS },
  moderationQueue: { get: MODERATOR, list: MODERATOR },
  suspensions: { id: owner.id, get: MODERATOR, list: MODERATOR },
};

async function listAllowedCallers(sendRequest) {
  const results = await Promise.all(Object.values(CLIENTS).map((db) => isAllowed(sendRequest(db))));
  return Object.keys(CLIENTS).filter((name, index) => results[index]);
}

for (const name of COLLECTION_NAMES) {
  const { id = 'row', ownerField = 'userId', fields, get = [], list = [] } = ACCESS[name] ?? {};
  const path = `${name}/${id}`;
  const row = { [ownerField]: owner.id, ...fields };
  const storeRow = () => backend.context.db.doc(path).set(row, { merge: true });

  test(`${name}: get is allowed for ${get.join(', ') || 'nobody'}`, async () => {
    await storeRow();
    assert.deepEqual(await listAllowedCallers((db) => db.doc(path).get()), get);
  });

  test(`${name}: list is allowed for ${list.join(', ') || 'nobody'}`, async () => {
    const listRows = (db) => db.collection(name).where(ownerField, '==', owner.id).limit(5).get();
    assert.deepEqual(await listAllowedCallers(listRows), list);
  });

  test(`${name}: nobody can list without a limit`, async () => {
    const listRows = (db) => db.collection(name).where(ownerField, '==', owner.id).get();
    assert.deepEqual(await listAllowedCallers(listRows), []);
  });

  test(`${name}: nobody can create, update or delete`, async () => {
    await storeRow();
    assert.deepEqual(await listAllowedCallers((db) => db.collection(name).add(row)), []);
    assert.deepEqual(await listAllowedCallers((db) => db.doc(path).update(row)), []);
    assert.deepEqual(await listAllowedCallers((db) => db.doc(path).delete()), []);
  });
}
