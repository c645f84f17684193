import { DAILY_LIMITS } from '@glowworm/domain/limits';
import { formatDate, REASON_LABELS } from './format';
import { describeTileLocation } from './mapLabels';

function describePost({ text, status }) {
  if (status === 'removed') return 'Removed by a moderator';
  return status === 'hidden' ? `${text} (under review)` : text;
}

function describeDailyCounts(counts) {
  const parts = Object.keys(DAILY_LIMITS).map((name) => `${name} ${counts[name] ?? 0}`);
  return `${counts.localDay}: ${parts.join(', ')}`;
}

/** A title and a row formatter for each collection in an export. */
const EXPORT_SECTIONS = {
  signInIdentities: ['Sign-in', (row) => `A keyed hash of your address: ${row.addressHash}`],
  pulses: ['Pulses', describePost],
  replies: ['Replies', describePost],
  reactions: ['Reactions', (row) => row.feeling],
  feelingDrops: ['Feeling drops', (row) => `${row.feeling} · ${describeTileLocation(row.tileId)}`],
  checkIns: ['Roll Call check-ins', (row) => row.localDay],
  notifications: [
    'Notifications',
    (row) => `${row.replyAuthorHandle}: ${row.replyText ?? '(hidden)'}`,
  ],
  reports: [
    'Reports you made',
    (row) => `A ${row.targetType}, for ${REASON_LABELS[row.reason]} (${row.state})`,
  ],
  blocks: ['Blocked handles', (row) => row.blockedHandle],
  dailyCounts: ['Daily counts', describeDailyCounts],
};

/** Turns an export into SectionList sections, whose rows are `{ text, detail }`. */
export function createExportSections({ account, ...collections }) {
  const formatIsoDate = (isoTime) => isoTime && formatDate(Date.parse(isoTime), account.timezone);
  const accountRows = Object.entries({
    Handle: account.handle,
    Joined: formatIsoDate(account.createdAt),
    Age: 'Confirmed as 18 or over, with no date kept',
    Role: account.role,
    'Time zone': account.timezone,
    'Reply notifications': account.notifyReplies ? 'On' : 'Off',
    'Last notified': formatIsoDate(account.lastPushAt),
    'Push address': account.pushEndpoint,
    'Suspended until': formatIsoDate(account.suspendedUntil),
    'Random account id': account.id,
  })
    .filter(([, text]) => text)
    .map(([detail, text]) => ({ text, detail }));

  const sections = Object.entries(EXPORT_SECTIONS).map(([name, [title, describeRow]]) => ({
    title: `${title} · ${collections[name].length || 'none'}`,
    data: collections[name].map((row) => ({
      text: describeRow(row),
      detail: formatIsoDate(row.createdAt),
    })),
  }));
  return [{ title: 'Account', data: accountRows }, ...sections];
}
