import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { CALLABLES } from '@glowworm/backend/src/api/callables.js';
import { JOBS } from '@glowworm/backend/src/api/jobs.js';
import { execa } from 'execa';
import { generate as generateCertificate } from 'selfsigned';
import { LOOPBACK_HOST } from '../../dev/config.js';
import { readExampleEnv } from '../support/releaseBuild.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createBackend } from '../support/testBackend.js';

const REQUEST_CODE = `await functions.requestSignInCode.run({
  data: { email: 'owl@example.com', adult: true },
  rawRequest: { headers: {} },
})`;

const directory = createTemporaryDirectory();
await execa('node', ['scripts/buildFunctions.js', directory]);
await execa('npm', ['ci', '--prefer-offline', '--no-audit'], { cwd: directory });

const certificate = await generateCertificate([{ name: 'commonName', value: LOOPBACK_HOST }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK_HOST }] }],
});
await writeFile(`${directory}/smtp.pem`, certificate.cert);

const TLS_SMTP_OPTIONS = {
  key: certificate.private,
  cert: certificate.cert,
  disabledCommands: [],
  onAuth: ({ username, password }, session, callback) =>
    callback(null, { user: password === 'smtp-password' ? username : null }),
};

/** Evaluates `expression` against the installed bundle, and resolves to its value. */
async function evaluateInBundle({ projectId, inbox }, expression, envOverrides) {
  const script = `import * as functions from './index.js'; console.log(JSON.stringify(${expression}));`;
  const { stdout } = await execa('node', ['--input-type=module', '--eval', script], {
    cwd: directory,
    env: {
      ...(await readExampleEnv('Backend')),
      ADDRESS_SECRET: 'x'.repeat(32),
      GCLOUD_PROJECT: projectId,
      NODE_EXTRA_CA_CERTS: `${directory}/smtp.pem`,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PASSWORD: 'smtp-password',
      SMTP_PORT: String(inbox.port),
      ...envOverrides,
    },
  });
  return JSON.parse(stdout);
}

test('the bundle, installed alone, exports every callable, job and the pages', async (t) => {
  const names = await evaluateInBundle(await createBackend(t), 'Object.keys(functions)');
  assert.deepEqual(names, [...Object.keys(CALLABLES), ...Object.keys(JOBS), 'pages'].sort());
});

test('the bundle sends a code over authenticated SMTP with TLS', async (t) => {
  const backend = await createBackend(t, { smtpOptions: TLS_SMTP_OPTIONS });
  await evaluateInBundle(backend, REQUEST_CODE);
  assert.match(backend.inbox.listMessages('owl@example.com')[0].text, /^\d{8}$/m);
});

test('the bundle sends nothing to an SMTP server without TLS', async (t) => {
  const backend = await createBackend(t);
  await assert.rejects(evaluateInBundle(backend, REQUEST_CODE), { stderr: /MAIL_FAILED/ });
  assert.deepEqual(backend.inbox.listMessages(), []);
});

test('the bundle refuses to run without its address secret', async (t) => {
  const evaluation = evaluateInBundle(await createBackend(t), REQUEST_CODE, {
    ADDRESS_SECRET: undefined,
  });
  await assert.rejects(evaluation, { stderr: /ADDRESS_SECRET must have/ });
});
