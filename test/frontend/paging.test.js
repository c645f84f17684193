import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@glowworm/domain/limits';
import {
  createComparator,
  getPageCursors,
  mergePage,
} from '@glowworm/frontend/src/utils/paging.js';
import * as fc from 'fast-check';
import { assertProperty } from '../support/random.js';

const QUERY = { sortFields: ['createdAt'], direction: 'desc', limit: PAGE_SIZE };
const compare = createComparator(QUERY);

// Few distinct times and ids, so that ties and moved rows are common.
const serverRows = fc
  .uniqueArray(fc.record({ id: fc.nat(99).map(String), createdAt: fc.nat(30) }), {
    selector: (row) => row.id,
    size: 'large',
  })
  .map((rows) => rows.sort(compare));

function createRows(count) {
  return Array.from({ length: count }, (_, index) => ({ id: `row-${index}`, createdAt: -index }));
}

function loadPage(list, rows, startAfter) {
  const pageRows = rows.filter((row) => !startAfter || compare(row, startAfter) > 0);
  return mergePage(list, { ...QUERY, startAfter }, pageRows.slice(0, PAGE_SIZE));
}

function loadAllPages(initialList, rows) {
  let list = loadPage(initialList, rows);
  for (let count = PAGE_SIZE; count <= list.items.length; count += PAGE_SIZE) {
    list = loadPage(list, rows, list.items[count - 1]);
  }
  return list;
}

test("paging over any stale list ends with exactly the server's rows", () => {
  assertProperty(serverRows, serverRows, (staleRows, rows) => {
    assert.deepEqual(loadAllPages({ items: staleRows, isComplete: true }, rows), {
      items: rows,
      isComplete: true,
    });
  });
});

test('no id appears twice after a page is merged', () => {
  assertProperty(serverRows, serverRows, (staleRows, rows) => {
    const { items } = loadPage({ items: staleRows }, rows);
    assert.equal(new Set(items.map((item) => item.id)).size, items.length);
  });
});

test('an unchanged row keeps its identity', () => {
  const list = loadPage(undefined, createRows(3));
  assert.equal(loadPage(list, createRows(3)).items[1], list.items[1]);
});

test('a list of exactly one page stays complete when that page changes', () => {
  const rows = createRows(PAGE_SIZE);
  const changedRows = rows.map((row) => ({ ...row, replyCount: 1 }));
  assert.equal(loadPage(loadAllPages(undefined, rows), changedRows).isComplete, true);
});

test('a viewport needs at most two further listeners, however deep it is', () => {
  const rows = createRows(1000);
  assertProperty(fc.nat(992), (firstIndex) => {
    assert.ok(getPageCursors(rows, QUERY, { firstIndex, lastIndex: firstIndex + 7 }).length <= 2);
  });
});
