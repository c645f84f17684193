// Runs in Frontend/ before an export, which would otherwise succeed with a setting missing.
import { loadProjectEnv } from '@expo/env';
import { assertRequiredSettings } from '@glowworm/frontend/src/config/settings.js';

loadProjectEnv(process.cwd(), { mode: 'production', silent: true });
try {
  assertRequiredSettings();
} catch (error) {
  console.error(`${error.message} Frontend/.env.example describes each one.`);
  process.exitCode = 1;
}
