const USER_ID = 'user-1';
export const NOW = Date.parse('2027-01-07T12:00:00Z');

const idToken = `e30.${btoa(JSON.stringify({ sub: USER_ID, iat: 0, exp: 3600 }))}.`;
const post = { authorId: 'user-2', authorHandle: 'heron_58', status: 'visible', createdAt: NOW };
const reactionCounts = { calm: 6, tired: 0, hopeful: 3, sad: 0, anxious: 0 };
const pulse = { ...post, id: 'pulse-1', text: 'Made soup for one.', reactionCounts, replyCount: 1 };
const profile = { id: USER_ID, handle: 'moth_12', role: 'moderator', timezone: 'UTC' };

const DOCUMENTS = {
  [`users/${USER_ID}`]: profile,
  'pulses/pulse-1': pulse,
  'mapSummaries/world': { regions: { '9_11': { '141_179': { calm: 1, sad: 4 } } } },
};

// By query key.
const QUERY_RESULTS = {
  feed: [pulse],
  'replies:pulse-1': [{ ...post, id: 'reply-1', text: 'The good bowl, I hope.' }],
  'ownPulses:3': ['a', 'b', 'c'].map((id) => ({ ...pulse, id, text: 'A recent pulse.' })),
  'ownPulses:all': [{ ...pulse, text: 'An old pulse.' }],
  notifications: [
    { id: 'reply-2', replyAuthorHandle: 'fern_204', replyText: 'Thinking of you.', createdAt: NOW },
  ],
  blocks: [{ id: 'block-1', blockedUserId: 'user-3', blockedHandle: 'deals_4u' }],
  lastDrop: [{ id: 'drop-1', tileId: '3144_2487' }],
  mapRegions: [{ id: '9_11', tiles: { '3144_2487': { calm: 1, sad: 4 } } }],
  'moderationQueue:all': [{ ...pulse, targetType: 'pulse', reasonCounts: { spam: 2 } }],
  suspensions: [{ id: 'user-4', handle: 'loud_1', until: Date.parse('2027-01-14T12:00:00Z') }],
};

const EXPORTED_COLLECTIONS =
  'signInIdentities pulses replies reactions feelingDrops checkIns notifications reports blocks dailyCounts';
const ACCOUNT_EXPORT = {
  account: profile,
  ...Object.fromEntries(EXPORTED_COLLECTIONS.split(' ').map((name) => [name, []])),
};

function createResponseBody(endpoint) {
  const bodies = {
    'accounts:signInWithCustomToken': { idToken, refreshToken: 'refresh', expiresIn: '86400' },
    'accounts:lookup': { users: [{ localId: USER_ID }] },
    requestSignInCode: { result: { challengeId: 'challenge-1' } },
    confirmSignInCode: { result: { token: 'custom-token' } },
    updateSettings: { result: { now: new Date().toISOString() } },
    exportAccount: { result: ACCOUNT_EXPORT },
  };
  return bodies[endpoint] ?? { result: {} };
}

/** Canned answers. They show that screens render on each platform, not that the calls are right. */
export const server = {
  reset(profileOverrides) {
    this.requests = [];
    this.subscribedKeys = [];
    this.documents = { ...DOCUMENTS, [`users/${USER_ID}`]: { ...profile, ...profileOverrides } };
  },

  addListener({ key, path }, { onData }) {
    this.subscribedKeys.push(key);
    onData(path ? (this.documents[path] ?? null) : (QUERY_RESULTS[key] ?? []));
    return () => {};
  },

  async handleFetch(url, { body }) {
    const endpoint = url.split('?')[0].split('/').at(-1);
    this.requests.push({ url, endpoint, data: JSON.parse(body).data });
    return { ok: true, status: 200, json: async () => createResponseBody(endpoint) };
  },

  findRequest(endpoint) {
    return this.requests.find((request) => request.endpoint === endpoint);
  },
};
