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
  const email = parseEmail(emailField.value);

  async function sendCode() {
    if (!email) return emailField.setError(SIGN_IN_MESSAGES.invalidEmail);
    setChallenge(await callFunction('requestSignInCode', { email, adult: true }));
    return codeField.setValue('');
  }

  async function submitCode() {
    const code = parseCode(codeField.value);
    if (!code) return codeField.setError(SIGN_IN_MESSAGES.invalidCode);

    // A code works once, so its token is kept in case Auth cannot be reached.
    const { challengeId } = challenge;
    const token =
      challenge.token ?? (await callFunction('confirmSignInCode', { challengeId, code })).token;
    setChallenge({ challengeId, token });
    return signIn(token);
  }

  return {
    email,
    emailField,
    codeField,
    isCodeSent: challenge !== null,
    requestCode: useAction(sendCode),
    resendCode: useAction(sendCode, { successMessage: 'We sent you a new code.' }),
    confirmCode: useAction(submitCode),
    changeAddress: () => setChallenge(null),
  };
}
