import { randomUUID } from 'node:crypto';
import { setRole } from '@glowworm/backend/src/services/moderation/roles.js';
import { FEELINGS } from '@glowworm/domain/feelings';
import { REPORT_REASONS } from '@glowworm/domain/moderation';
import { getLocalDay } from '@glowworm/domain/time';
import { createClient } from '../../dev/seed/members.js';
import { signInByMail } from './signIn.js';

export const TIMEZONES = [
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
  'Europe/London',
  'America/St_Johns',
  'Pacific/Pago_Pago',
];
const TILE_IDS = Array.from({ length: 12 }, (_, index) => `${3000 + 50 * index}_2000`);
// Members act on the newest few posts, so that their actions collide.
const RECENT_POST_COUNT = 8;

const MEMBER_ACTION_WEIGHTS = {
  createPulse: 14,
  createReply: 20,
  react: 20,
  report: 14,
  dropFeeling: 8,
  rollCallCheckIn: 5,
  updateSettings: 3,
  setBlock: 3,
  deletePulse: 3,
  deleteReply: 3,
  markNotificationsRead: 2,
  dismissHelpOffer: 1,
  exportAccount: 1,
  deleteAccount: 1,
};
const MODERATOR_ACTION_WEIGHTS = {
  ...MEMBER_ACTION_WEIGHTS,
  resolveReports: 60,
  setSuspension: 20,
};

function incrementCount(counts, key) {
  counts[key] = (counts[key] ?? 0) + 1;
}

export class SimulatedMember {
  constructor(sharedState, random, isModerator) {
    Object.assign(this, { sharedState, random, isModerator, email: `${randomUUID()}@example.com` });
    const weights = isModerator ? MODERATOR_ACTION_WEIGHTS : MEMBER_ACTION_WEIGHTS;
    this.actionNames = Object.entries(weights).flatMap(([name, weight]) =>
      Array(weight).fill(name),
    );
  }

  pickItem(items) {
    return items[Math.floor(this.random() * items.length)];
  }

  pickPostId(postType, authorId) {
    const posts = this.sharedState.posts.filter(
      (post) => post.postType === postType && (!authorId || post.authorId === authorId),
    );
    return this.pickItem(posts.slice(-RECENT_POST_COUNT))?.id ?? randomUUID();
  }

  pickTarget() {
    const targetType = this.pickItem(['pulse', 'reply']);
    return { targetType, targetId: this.pickPostId(targetType) };
  }

  async pickQueuedTarget() {
    const queue = await this.sharedState.backend.readCollection('moderationQueue');
    const { targetType, targetId } = this.pickItem(queue) ?? this.pickTarget();
    return { targetType, targetId };
  }

  createInput(name) {
    const pick = (items) => this.pickItem(items);
    const factories = {
      createPulse: () => ({ id: randomUUID(), text: 'A pulse.' }),
      createReply: () => ({
        id: randomUUID(),
        pulseId: this.pickPostId('pulse'),
        text: 'A reply.',
      }),
      react: () => ({ pulseId: this.pickPostId('pulse'), feeling: pick(FEELINGS) }),
      report: () => ({ ...this.pickTarget(), reason: pick(REPORT_REASONS) }),
      dropFeeling: () => ({ tileId: pick(TILE_IDS), feeling: pick(FEELINGS) }),
      updateSettings: () => ({ timezone: pick(TIMEZONES), notifyReplies: pick([true, false]) }),
      setBlock: () => ({ handle: pick(this.sharedState.handles), blocked: pick([true, false]) }),
      deletePulse: () => ({ id: this.pickPostId('pulse', this.client.id) }),
      deleteReply: () => ({ id: this.pickPostId('reply', this.client.id) }),
      markNotificationsRead: () => ({ ids: [this.pickPostId('reply')] }),
      resolveReports: async () => ({
        ...(await this.pickQueuedTarget()),
        action: pick(['remove', 'dismiss']),
      }),
      setSuspension: () => ({
        handle: pick(this.sharedState.handles),
        term: pick(['week', 'permanent', 'none', 'none', 'none']),
      }),
      deleteAccount: () => ({ handle: this.handle }),
    };
    return factories[name]?.() ?? {};
  }

  async signUp() {
    const { backend, handles, acceptedCounts } = this.sharedState;
    this.client = createClient(
      backend.context,
      await signInByMail(backend, this.email, this.pickIpAddress()),
    );
    this.handle = `sim_${this.client.id.slice(-12)}`;
    this.timezone = this.pickItem(TIMEZONES);
    await this.client.call('claimHandle', { handle: this.handle, timezone: this.timezone });
    if (this.isModerator) await setRole(backend.context, this.handle, 'moderator');
    handles.push(this.handle);
    ['requestSignInCode', 'confirmSignInCode', 'claimHandle'].forEach((name) =>
      incrementCount(acceptedCounts, name),
    );
  }

  // Only a label for the rate limit, from the range reserved for documentation.
  pickIpAddress() {
    return `192.0.2.${Math.floor(this.random() * 256)}`;
  }

  recordPost(postType, counterName, id) {
    const { posts, dailySendCounts, backend } = this.sharedState;
    posts.push({ postType, id, authorId: this.client.id });
    const localDay = getLocalDay(backend.clock.now(), this.timezone);
    incrementCount(dailySendCounts, `${counterName} by ${this.client.id} on ${localDay}`);
  }

  async recordAcceptedCall(name, input) {
    incrementCount(this.sharedState.acceptedCounts, name);
    if (name === 'createPulse') this.recordPost('pulse', 'pulses', input.id);
    if (name === 'createReply') this.recordPost('reply', 'replies', input.id);
    if (name === 'updateSettings') this.timezone = input.timezone;
    if (name === 'deleteAccount') {
      this.sharedState.deletedIdentifiers.push(this.client.id, this.handle);
      await this.signUp();
    }
  }

  async runActions(actionCount) {
    for (let index = 0; index < actionCount; index += 1) {
      const name = this.pickItem(this.actionNames);
      const input = await this.createInput(name);
      try {
        await this.client.call(name, input);
      } catch (error) {
        const isExpectedRefusal = error.details?.code && error.details.code !== 'INVALID_INPUT';
        if (isExpectedRefusal) continue;
        throw error;
      }
      await this.recordAcceptedCall(name, input);
    }
  }
}
