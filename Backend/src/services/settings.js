import { runAsUser } from '../core/callers.js';

function updateUser(context, caller, fields) {
  return runAsUser(context, caller, (transaction, user) => {
    const hasChanges = Object.entries(fields).some(([name, value]) => user[name] !== value);
    if (hasChanges) transaction.update(user.ref, fields);
  });
}

export async function updateSettings(context, caller, settings) {
  await updateUser(context, caller, settings);
  return { now: new Date(context.clock.now()).toISOString() };
}

export function dismissHelpOffer(context, caller) {
  return updateUser(context, caller, { isHelpOfferPending: false });
}
