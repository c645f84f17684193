import { parseArgs } from 'node:util';
import { createContext } from '@glowworm/backend/src/core/context.js';
import { setRole } from '@glowworm/backend/src/services/moderation/roles.js';
import { parseHandle } from '@glowworm/domain/handles';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const USAGE = 'Usage: npm run moderator -- grant|revoke <handle> --project <project id>';
const ROLES = { grant: 'moderator', revoke: 'member' };

// It runs on the operator's own credentials, so the cloud metadata address need not be probed.
process.env.METADATA_SERVER_DETECTION ??= 'none';

async function runCommand() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [command, rawHandle = ''] = positionals;
  const { handle, error } = parseHandle(rawHandle);
  if (!Object.hasOwn(ROLES, command) || error || !values.project) throw new Error(USAGE);

  const db = getFirestore(initializeApp({ projectId: values.project }));
  await setRole(createContext({ db }), handle, ROLES[command]);
  console.log(`${handle} is now a ${ROLES[command]}.`);
}

runCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
