import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/api/createFunctions.js';
import { createContext } from './src/core/context.js';
import { createSmtpMailer } from './src/core/smtpMailer.js';

const IMPLICIT_TLS_PORT = 465;

const addressSecret = defineSecret('ADDRESS_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const mailFrom = defineString('MAIL_FROM');
const contactEmail = defineString('CONTACT_EMAIL');
const region = defineString('REGION', { default: 'us-central1' });
const callerCodeLimit = defineInt('CALLER_CODE_LIMIT_PER_HOUR', { default: 20 });
const rollCallMinInstances = defineInt('ROLL_CALL_MIN_INSTANCES', { default: 1 });

initializeApp();
setGlobalOptions({ region });

function sendMail(message) {
  const mailer = createSmtpMailer({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpPort.value() === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    from: mailFrom.value(),
  });
  return mailer.send(message);
}

// Secrets are read on use, because each is bound only to the functions that need it.
const getContext = once(() =>
  createContext({
    db: getFirestore(),
    auth: getAuth(),
    clock: { now: Date.now },
    mailer: { send: sendMail },
    pushChannel: null,
    settings: {
      get addressSecret() {
        return addressSecret.value();
      },
      callerCodeLimitPerHour: callerCodeLimit.value(),
      contactEmail: contactEmail.value(),
    },
  }),
);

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
  cleanUpData,
  cleanUpAuth,
  publishAggregates,
  pages,
} = createFunctions({
  getContext,
  optionsByName: {
    requestSignInCode: { secrets: [addressSecret, smtpPassword] },
    confirmSignInCode: { secrets: [addressSecret] },
    pages: { secrets: [addressSecret, smtpPassword] },
    rollCallCheckIn: { minInstances: rollCallMinInstances },
  },
});
