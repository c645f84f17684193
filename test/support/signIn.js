import { extractCode } from './colony.js';

/** Returns the input for `confirmSignInCode`, with the code read from the SMTP inbox. */
export async function requestCode(backend, email, ipAddress) {
  const { challengeId } = await backend.callSignedOut(
    'requestSignInCode',
    { email, adult: true },
    ipAddress,
  );
  return { challengeId, code: extractCode(backend.inbox.listMessages(email)[0]) };
}

/** Returns the user id. */
export async function signInByMail(backend, email, ipAddress) {
  const { token } = await backend.callSignedOut(
    'confirmSignInCode',
    await requestCode(backend, email, ipAddress),
  );
  const { uid } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
  return uid;
}
