import { MAX_NOTIFICATIONS_PER_CALL } from '@glowworm/domain/limits';
import { REPORT_REASONS } from '@glowworm/domain/moderation';
import * as z from 'zod';
import { UnauthenticatedError } from '../core/errors.js';
import { exportAccount } from '../services/accountExport.js';
import { setBlock } from '../services/blocks.js';
import { deleteAccount } from '../services/deletion/accountDeletion.js';
import { claimHandle } from '../services/handles.js';
import { dropFeeling } from '../services/map/drops.js';
import { fileReport } from '../services/moderation/reports.js';
import { resolveReports } from '../services/moderation/review.js';
import { setSuspension } from '../services/moderation/suspensions.js';
import { markNotificationsRead } from '../services/notifications.js';
import { createPulse, deletePulse } from '../services/pulses.js';
import { toggleReaction } from '../services/reactions.js';
import { createReply, deleteReply } from '../services/replies.js';
import { recordCheckIn } from '../services/rollCall/checkIns.js';
import { dismissHelpOffer, updateSettings } from '../services/settings.js';
import { confirmSignInCode, requestSignInCode } from '../services/signIn/signIn.js';
import {
  code,
  email,
  feeling,
  handle,
  id,
  parseInput,
  pushEndpoint,
  targetType,
  text,
  tileId,
  timezone,
} from './inputs.js';

function defineCallable(service, fields = {}) {
  return { service, schema: z.strictObject(fields), isPublic: false };
}

function definePublicCallable(service, fields) {
  return { ...defineCallable(service, fields), isPublic: true };
}

// The caller's live record, handle and role are checked inside each service's transaction.
export const CALLABLES = {
  requestSignInCode: definePublicCallable(requestSignInCode, { email, adult: z.literal(true) }),
  confirmSignInCode: definePublicCallable(confirmSignInCode, { challengeId: id, code }),
  claimHandle: defineCallable(claimHandle, { handle, timezone }),
  updateSettings: defineCallable(updateSettings, {
    timezone: timezone.optional(),
    notifyReplies: z.boolean().optional(),
    pushEndpoint: pushEndpoint.nullish(),
  }),
  dismissHelpOffer: defineCallable(dismissHelpOffer),
  createPulse: defineCallable(createPulse, { id, text }),
  createReply: defineCallable(createReply, { id, pulseId: id, text }),
  deletePulse: defineCallable(deletePulse, { id }),
  deleteReply: defineCallable(deleteReply, { id }),
  react: defineCallable(toggleReaction, { pulseId: id, feeling }),
  dropFeeling: defineCallable(dropFeeling, { tileId, feeling }),
  rollCallCheckIn: defineCallable(recordCheckIn),
  markNotificationsRead: defineCallable(markNotificationsRead, {
    ids: z.array(id).max(MAX_NOTIFICATIONS_PER_CALL),
  }),
  report: defineCallable(fileReport, { targetType, targetId: id, reason: z.enum(REPORT_REASONS) }),
  setBlock: defineCallable(setBlock, { handle, blocked: z.boolean() }),
  resolveReports: defineCallable(resolveReports, {
    targetType,
    targetId: id,
    action: z.enum(['remove', 'dismiss']),
  }),
  setSuspension: defineCallable(setSuspension, {
    handle,
    term: z.enum(['week', 'permanent', 'none']),
  }),
  exportAccount: defineCallable(exportAccount),
  deleteAccount: defineCallable(deleteAccount, { handle: handle.nullish() }),
};

export async function invokeCallable(context, name, { auth, data, ipAddress }) {
  const { service, schema, isPublic } = CALLABLES[name];
  // Anonymous and password tokens also reach callables.
  if (!isPublic && auth?.token.firebase?.sign_in_provider !== 'custom') {
    throw new UnauthenticatedError();
  }
  const caller = { userId: auth?.uid, ipAddress };
  return (await service(context, caller, parseInput(schema, data))) ?? {};
}
