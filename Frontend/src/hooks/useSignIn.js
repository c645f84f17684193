import { parseCode, parseEmail, SIGN_IN_MESSAGES } from '@glowworm/domain/signIn';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';
import { useField } from './useField';

export function useSignIn() {
  const { callFunction, signIn } = useServices();
  const emailField = useField();
  const codeField = useField();
  const [challenge, setChallenge] = useState(null);

  async function sendCode(rawEmail) {
    const email = parseEmail(rawEmail);
    if (!email) {
      emailField.setError(SIGN_IN_MESSAGES.invalidEmail);
      return;
    }
    const { challengeId } = await callFunction('requestSignInCode', { email, adult: true });
    setChallenge({ challengeId, email });
    codeField.setValue('');
  }

  async function submitCode() {
    const code = parseCode(codeField.value);
    if (!code) {
      codeField.setError(SIGN_IN_MESSAGES.invalidCode);
      return;
    }
    // A code works once, so its token is kept in case Auth cannot be reached.
    const { challengeId } = challenge;
    const token =
      challenge.token ?? (await callFunction('confirmSignInCode', { challengeId, code })).token;
    setChallenge({ ...challenge, token });
    await signIn(token);
  }

  return {
    emailField,
    codeField,
    recipient: challenge?.email,
    requestCode: useAction(() => sendCode(emailField.value)),
    resendCode: useAction(() => sendCode(challenge.email), {
      successMessage: 'We sent you a new code.',
    }),
    confirmCode: useAction(submitCode),
    changeAddress: () => setChallenge(null),
  };
}
