import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from '@glowworm/domain/handles';
import { COMMUNITY_RULES } from '@glowworm/domain/policies';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { TitleHeader } from '../../components/common/Headers';
import { ScrollScreen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { AccountActions } from '../../components/me/AccountActions';
import { useHandleClaim } from '../../hooks/useHandleClaim';

export function HandlePickerScreen() {
  const { field, claim, fillSuggestion } = useHandleClaim();
  return (
    <ScrollScreen
      header={<TitleHeader title="Pick a handle" subtitle="The only name you will have here" />}
      footer={
        <Button
          label="Accept the rules and join"
          needsConnection
          isBusy={claim.isPending}
          onPress={claim.run}
        />
      }
    >
      <TextField
        label="Handle"
        field={field}
        hint={`${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} letters, digits or _. It cannot be changed, so pick one that you use nowhere else.`}
        autoComplete="off"
        accessory={<Button label="suggest" variant="secondary" onPress={fillSuggestion} />}
      />
      <Card gap="sm">
        <AppText variant="label">Community rules</AppText>
        {COMMUNITY_RULES.map((rule) => (
          <AppText key={rule}>{rule}</AppText>
        ))}
      </Card>
      <AccountActions />
    </ScrollScreen>
  );
}
