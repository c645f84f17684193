// A live list is one sorted array. Each page listener is the authority on the range of sort keys
// that its snapshot covers, and rows outside every listened range keep their last known values.
import { PAGE_SIZE } from '@glowworm/domain/limits';
import isDeepEqual from 'fast-deep-equal';

const LOOKAHEAD_ROW_COUNT = 6;

/** Matches Firestore's order: by `sortFields`, then by id, all in one `direction`. */
export function createComparator({ sortFields = [], direction = 'asc' }) {
  const sign = direction === 'asc' ? 1 : -1;
  const fields = [...sortFields, 'id'];
  return (a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    if (!field) return 0;
    return a[field] < b[field] ? -sign : sign;
  };
}

/** Returns `{ items, isComplete }` after one snapshot. Unchanged rows keep their identity. */
export function mergePage(list, query, pageItems) {
  const { startAt, startAfter, limit } = query;
  const compare = createComparator(query);
  const knownItems = list?.items ?? [];
  const knownById = new Map(knownItems.map((item) => [item.id, item]));
  const isLastPage = pageItems.length < limit;

  const isBeforePage = (item) =>
    (startAt && compare(item, startAt) < 0) || (startAfter && compare(item, startAfter) <= 0);
  const isAfterPage = (item) => !isLastPage && compare(item, pageItems.at(-1)) > 0;
  const reuseKnown = (item) => {
    const knownItem = knownById.get(item.id);
    return isDeepEqual(knownItem, item) ? knownItem : item;
  };

  const items = [
    ...knownItems.filter(isBeforePage),
    ...pageItems.map(reuseKnown),
    ...knownItems.filter(isAfterPage),
  ];
  const hasSameEnd = Boolean(list?.isComplete) && items.at(-1)?.id === knownItems.at(-1)?.id;
  return {
    items: removeMovedCopies(items, pageItems, compare),
    isComplete: isLastPage || hasSameEnd,
  };
}

// A row whose sort key changed can arrive in this page while its old copy sits in another.
function removeMovedCopies(items, pageItems, compare) {
  const pageById = new Map(pageItems.map((item) => [item.id, item]));
  return items.filter((item) => !pageById.has(item.id) || !compare(item, pageById.get(item.id)));
}

/** Returns how many of the sorted `items` come before `boundary`. */
export function countItemsBefore(items, boundary, query) {
  const compare = createComparator(query);
  const index = items.findIndex((item) => compare(item, boundary) >= 0);
  return index === -1 ? items.length : index;
}

export function createCursor(item, { sortFields }) {
  return Object.fromEntries([...sortFields, 'id'].map((field) => [field, item[field]]));
}

/** Returns the `startAfter` cursor of each page, other than the first, near the visible rows. */
export function getPageCursors(items, query, { firstIndex, lastIndex }) {
  const firstPage = Math.max(1, Math.floor((firstIndex - LOOKAHEAD_ROW_COUNT) / PAGE_SIZE));
  const lastPage = Math.floor(Math.min(items.length, lastIndex + LOOKAHEAD_ROW_COUNT) / PAGE_SIZE);
  const cursors = [];
  for (let page = firstPage; page <= lastPage; page += 1) {
    cursors.push(createCursor(items[page * PAGE_SIZE - 1], query));
  }
  return cursors;
}
