import { DAY_MS, HOUR_MS, MINUTE_MS } from '@glowworm/domain/time';
import {
  formatCountdown,
  formatReplyCount,
  formatTimeAgo,
} from '@glowworm/frontend/src/utils/format.js';
import { testEach } from '../support/cases.js';

testEach('formatTimeAgo', formatTimeAgo, [
  [-MINUTE_MS, 'just now'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 h ago'],
  [DAY_MS, '1 day ago'],
]);

testEach('formatCountdown', formatCountdown, [
  [22 * HOUR_MS, '22:00:00'],
  [24 * HOUR_MS + 61_000, '24:01:01'],
]);

testEach('formatReplyCount', formatReplyCount, [
  [1, '1 reply'],
  [1200, '1,200 replies'],
]);
