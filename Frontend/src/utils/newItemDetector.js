/**
 * Returns a function that takes each result of a newest-first query, and returns its first item if
 * that is newer than all seen before. The first result only sets the baseline.
 */
export function createNewItemDetector() {
  let lastCreatedAt = null;
  return ([item]) => {
    const createdAt = item?.createdAt ?? 0;
    lastCreatedAt ??= createdAt;
    if (createdAt <= lastCreatedAt) return null;
    lastCreatedAt = createdAt;
    return item;
  };
}
