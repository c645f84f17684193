const { createFunctions } = require('@glowworm/backend/src/api/createFunctions.js');
const { createDevContext } = require('../stack/devContext.js');

const context = createDevContext({
  stateDirectory: process.env.GLOWWORM_STATE_DIRECTORY,
  smtpPort: Number(process.env.GLOWWORM_SMTP_PORT),
});

module.exports = createFunctions({ getContext: () => context });
