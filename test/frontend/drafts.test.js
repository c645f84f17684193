import { draftsSlice, sendConfirmed } from '@glowworm/frontend/src/store/slices/draftsSlice.js';
import { testEach } from '../support/cases.js';

function confirmSendOfHug(currentText) {
  const state = { pulse: { text: currentText, attempt: { id: 'id-1', text: 'hug' } } };
  return draftsSlice.reducer(state, sendConfirmed({ key: 'pulse', text: 'hug' }));
}

testEach('confirmSendOfHug', confirmSendOfHug, [
  ['hug', {}],
  ['hug ', {}],
  ['hug and tea', { pulse: { text: 'and tea' } }],
  ['a new thought', { pulse: { text: 'a new thought' } }],
]);
