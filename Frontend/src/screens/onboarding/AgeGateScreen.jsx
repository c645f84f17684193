import { EARLIEST_BIRTH_DATE, MINIMUM_AGE } from '@glowworm/domain/age';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FieldError } from '../../components/common/FieldError';
import { Column, Spacer } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { HangingThreads } from '../../components/onboarding/HangingThreads';
import { HelpButton } from '../../components/safety/HelpButton';
import { useServices } from '../../context/ServicesContext';
import { useAgeCheck } from '../../hooks/useAgeCheck';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../utils/tokens';

const FIELD_LABEL = 'Date of birth';
const UNDERAGE_MESSAGE = `Glowworm is only for people aged ${MINIMUM_AGE} and over.`;

function UnderageNotice() {
  useAnnouncement(UNDERAGE_MESSAGE);
  return (
    <Card role="alert" edgeColor={colors.glow} gap="sm">
      <AppText variant="strong">{UNDERAGE_MESSAGE}</AppText>
      <AppText color={colors.soft}>
        Nothing was saved. If you need someone to talk to, there are people who will listen.
      </AppText>
    </Card>
  );
}

export function AgeGateScreen({ navigation }) {
  const { DateField } = useServices();
  const { field, today, isUnderage, checkAge } = useAgeCheck(() => navigation.navigate('SignIn'));

  return (
    <ScrollScreen>
      <HangingThreads />
      <Column gap="sm" style={styles.intro}>
        <AppText role="heading" variant="wordmark">
          Glowworm
        </AppText>
        <AppText variant="pulse">
          A quiet place to say how it is.{'\n'}No names. No followers. Five thoughts a day.
        </AppText>
      </Column>
      {isUnderage ? (
        <UnderageNotice />
      ) : (
        <Column gap="sm">
          <AppText variant="label">{FIELD_LABEL}</AppText>
          <DateField
            label={FIELD_LABEL}
            value={field.value}
            minimumDate={EARLIEST_BIRTH_DATE}
            maximumDate={today}
            onChange={field.setValue}
          />
          <FieldError message={field.error} />
          <AppText variant="caption">
            For adults only. The date is checked on this phone and never saved.
          </AppText>
        </Column>
      )}
      <Spacer />
      <Column gap="sm">
        {!isUnderage && <Button label="Continue" onPress={checkAge} />}
        <HelpButton variant={isUnderage ? 'primary' : 'quiet'} />
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ intro: { marginBottom: spacing.sm } });
