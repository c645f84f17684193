import { createFunctions } from '@glowworm/backend/src/api/createFunctions.js';
import { createDevContext } from '../stack/devContext.js';

const context = createDevContext({
  stateDirectory: process.env.GLOWWORM_STATE_DIRECTORY,
  smtpPort: Number(process.env.GLOWWORM_SMTP_PORT),
});

export const {
  requestSignInCode,
  confirmSignInCode,
  claimHandle,
  updateSettings,
  dismissHelpOffer,
  createPulse,
  createReply,
  deletePulse,
  deleteReply,
  react,
  dropFeeling,
  rollCallCheckIn,
  markNotificationsRead,
  report,
  setBlock,
  resolveReports,
  setSuspension,
  exportAccount,
  deleteAccount,
  pages,
} = createFunctions({ getContext: () => context });
