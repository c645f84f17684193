import { CODE_LENGTH, CODE_LIFETIME_MS } from '@glowworm/domain/signIn';
import { MINUTE_MS } from '@glowworm/domain/time';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Headers';
import { Column } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { useSignIn } from '../../hooks/useSignIn';

function AddressStep({ signIn: { emailField, requestCode }, onOpenPolicies }) {
  return (
    <ScrollScreen
      header={<StackHeader title="Sign in" />}
      footer={
        <Button
          label="Send me a code"
          needsConnection
          isBusy={requestCode.isPending}
          onPress={requestCode.run}
        />
      }
    >
      <AppText variant="pulse">New or returning, all you need is a code.</AppText>
      <TextField
        label="E-mail address"
        field={emailField}
        hint="We use it to send the code. It is never stored or shown to anyone."
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        autoFocus
        onSubmitEditing={requestCode.run}
      />
      <Button label="Rules and privacy" variant="quiet" onPress={onOpenPolicies} />
    </ScrollScreen>
  );
}

function CodeStep({ signIn: { email, codeField, confirmCode, resendCode, changeAddress } }) {
  return (
    <ScrollScreen
      header={<StackHeader title="Sign in" />}
      footer={
        <Button
          label="Sign in"
          needsConnection
          isBusy={confirmCode.isPending}
          onPress={confirmCode.run}
        />
      }
    >
      <Column>
        <AppText variant="pulse">We sent a code to</AppText>
        <AppText variant="strong">{email}</AppText>
      </Column>
      <TextField
        label="Code"
        field={codeField}
        hint={`It has ${CODE_LENGTH} digits and lasts ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={confirmCode.run}
      />
      <Column>
        <Button
          label="Send a new code"
          variant="quiet"
          needsConnection
          isBusy={resendCode.isPending}
          onPress={resendCode.run}
        />
        <Button label="Change address" variant="quiet" onPress={changeAddress} />
      </Column>
    </ScrollScreen>
  );
}

export function SignInScreen({ navigation }) {
  const signIn = useSignIn();
  if (signIn.isCodeSent) return <CodeStep signIn={signIn} />;
  return <AddressStep signIn={signIn} onOpenPolicies={() => navigation.navigate('Policies')} />;
}
