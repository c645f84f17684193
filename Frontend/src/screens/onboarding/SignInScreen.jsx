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
    <>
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
    </>
  );
}

function CodeStep({ signIn: { recipient, codeField, confirmCode, resendCode, changeAddress } }) {
  return (
    <>
      <Column>
        <AppText variant="pulse">We sent a code to</AppText>
        <AppText variant="strong">{recipient}</AppText>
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
    </>
  );
}

export function SignInScreen({ navigation }) {
  const signIn = useSignIn();
  const [label, action] = signIn.recipient
    ? ['Sign in', signIn.confirmCode]
    : ['Send me a code', signIn.requestCode];
  return (
    <ScrollScreen
      header={<StackHeader title="Sign in" />}
      footer={
        <Button label={label} needsConnection isBusy={action.isPending} onPress={action.run} />
      }
    >
      {signIn.recipient ? (
        <CodeStep signIn={signIn} />
      ) : (
        <AddressStep signIn={signIn} onOpenPolicies={() => navigation.navigate('Policies')} />
      )}
    </ScrollScreen>
  );
}
