import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getClientIpAddress } from '@glowworm/backend/src/api/clientAddress.js';
import { HOUR_MS, MINUTE_MS } from '@glowworm/domain/time';
import { runSequentially } from '../support/colony.js';
import { findMentions } from '../support/databaseScan.js';
import { requestCode, signInByMail } from '../support/signIn.js';
import { assertRefused, createBackend } from '../support/testBackend.js';

const EMAIL = 'owl@example.com';
const REJECTING_SMTP = {
  smtpOptions: {
    onRcptTo: ({ address }, session, callback) => callback(new Error(`No mailbox ${address}`)),
  },
};

function submitWrongCode(backend, { challengeId, code }) {
  const input = { challengeId, code: code === '00000000' ? '00000001' : '00000000' };
  return assertRefused(backend.callSignedOut('confirmSignInCode', input), 'CODE_REJECTED');
}

test('addresses that differ in case and outer spaces are one account', async (t) => {
  const backend = await createBackend(t);
  assert.equal(
    await signInByMail(backend, ' Owl@Example.com '),
    await signInByMail(backend, EMAIL),
  );
});

test('an address with an apostrophe and a plus gets its own account', async (t) => {
  const backend = await createBackend(t);
  assert.notEqual(
    await signInByMail(backend, "o'wl+1@example.com"),
    await signInByMail(backend, EMAIL),
  );
});

test('a code pasted with spaces and a line break works', async (t) => {
  const backend = await createBackend(t);
  const { challengeId, code } = await requestCode(backend, EMAIL);
  const input = { challengeId, code: ` ${code.slice(0, 4)} ${code.slice(4)}\n` };
  assert.ok((await backend.callSignedOut('confirmSignInCode', input)).token);
});

test('a used code is rejected', async (t) => {
  const backend = await createBackend(t);
  const input = await requestCode(backend, EMAIL);
  await backend.callSignedOut('confirmSignInCode', input);
  await assertRefused(backend.callSignedOut('confirmSignInCode', input), 'CODE_REJECTED');
});

test('a code expires after 10 minutes', async (t) => {
  const backend = await createBackend(t);
  const input = await requestCode(backend, EMAIL);
  backend.clock.advanceTime(10 * MINUTE_MS);
  await assertRefused(backend.callSignedOut('confirmSignInCode', input), 'CODE_REJECTED');
});

test('the correct code works on the fifth attempt', async (t) => {
  const backend = await createBackend(t);
  const input = await requestCode(backend, EMAIL);
  await runSequentially(4, () => submitWrongCode(backend, input));
  assert.ok((await backend.callSignedOut('confirmSignInCode', input)).token);
});

test('the correct code is rejected after five wrong ones', async (t) => {
  const backend = await createBackend(t);
  const input = await requestCode(backend, EMAIL);
  await runSequentially(5, () => submitWrongCode(backend, input));
  await assertRefused(backend.callSignedOut('confirmSignInCode', input), 'CODE_REJECTED');
});

test('an address gets five codes an hour', async (t) => {
  const backend = await createBackend(t);
  await runSequentially(5, () => requestCode(backend, EMAIL));
  await assertRefused(requestCode(backend, EMAIL), 'RATE_LIMITED');
  backend.clock.advanceTime(HOUR_MS);
  await assert.doesNotReject(requestCode(backend, EMAIL));
});

test('the per-caller limit covers a whole IPv6 /64', async (t) => {
  const backend = await createBackend(t);
  backend.context.settings.callerCodeLimitPerHour = 1;
  await requestCode(backend, 'a@example.com', '2001:db8::1');
  await assertRefused(requestCode(backend, 'b@example.com', '2001:db8::2'), 'RATE_LIMITED');
  await assert.doesNotReject(requestCode(backend, 'b@example.com', '2001:db8:1::1'));
});

test('the caller is the last entry of X-Forwarded-For', () => {
  const request = { headers: { 'x-forwarded-for': '198.51.100.7, 192.0.2.1' } };
  assert.equal(getClientIpAddress(request), '192.0.2.1');
});

test('no address, code or IP address is stored', async (t) => {
  const backend = await createBackend(t);
  await signInByMail(backend, EMAIL);
  const { code } = await requestCode(backend, EMAIL, '192.0.2.9');
  assert.deepEqual(await findMentions(backend.context, ['example.com', code, '192.0.2.9']), []);
});

test('an unreachable SMTP server gives MAIL_FAILED', async (t) => {
  const backend = await createBackend(t);
  await backend.inbox.stop();
  await assertRefused(requestCode(backend, EMAIL), 'MAIL_FAILED');
});

test('an SMTP error that quotes the address is logged without it', async (t) => {
  const backend = await createBackend(t, REJECTING_SMTP);
  const stderr = t.mock.method(process.stderr, 'write', () => true);
  await assertRefused(requestCode(backend, EMAIL), 'MAIL_FAILED');

  const log = stderr.mock.calls.map((call) => call.arguments[0]).join('');
  assert.match(log, /SMTP delivery failed/);
  assert.doesNotMatch(log, /owl@/);
});

test('failed mail does not use up the address limit', async (t) => {
  const backend = await createBackend(t, REJECTING_SMTP);
  await runSequentially(6, () => assertRefused(requestCode(backend, EMAIL), 'MAIL_FAILED'));
});

test('an empty address secret is refused before any mail is sent', async (t) => {
  const backend = await createBackend(t);
  backend.context.settings.addressSecret = '';
  await assert.rejects(requestCode(backend, EMAIL), /ADDRESS_SECRET/);
  assert.deepEqual(backend.inbox.listMessages(), []);
});
