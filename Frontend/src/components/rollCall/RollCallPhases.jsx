import { ROLL_CALL_DURATION_MS } from '@glowworm/domain/rollCall';
import { DAY_MS, SECOND_MS } from '@glowworm/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsOffline } from '../../store/selectors';
import { formatCount, formatCountdown, formatNumber } from '../../utils/format';
import { applyOpacity, colors, radii } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Aside } from '../common/Placeholders';
import { Touchable } from '../common/Touchable';
import { Countdown } from './Countdown';
import { RollCallDial } from './RollCallDial';

function MemberCount({ count }) {
  return (
    <AppText variant="numeral" isCentered>
      {count === undefined ? '…' : formatNumber(count)}
    </AppText>
  );
}

function describeFinalCount({ count, hasCheckedIn }) {
  if (count === 0) return 'A quiet night. Nobody answered in your time zone.';
  return hasCheckedIn ? 'You were counted. Rest well.' : 'Tonight’s minute has passed.';
}

export function UpcomingPhase({ countdownMs }) {
  return (
    <>
      <RollCallDial progress={1 - countdownMs / DAY_MS}>
        <Countdown durationMs={countdownMs} />
        <AppText variant="caption">until Roll Call</AppText>
      </RollCallDial>
      <Aside>
        For one minute, everyone in your time zone can say that they are here. Nothing more.
      </Aside>
    </>
  );
}

export function OpenPhase({ count, remainingMs, hasCheckedIn, isCheckingIn, checkIn }) {
  const isOffline = useSelector(selectIsOffline);
  const isAnswered = hasCheckedIn || isCheckingIn;
  const statusMessage = hasCheckedIn ? 'You are counted.' : 'Roll Call is open.';
  // The tab is preloaded, and an announcement from behind another tab would be a reminder.
  useAnnouncement(useIsFocused() ? statusMessage : null);
  return (
    <>
      <RollCallDial progress={remainingMs / ROLL_CALL_DURATION_MS} lightCount={count}>
        <Touchable
          disabled={isAnswered || isOffline}
          isDimmed={isOffline}
          onPress={checkIn}
          style={[styles.button, isAnswered && styles.answered]}
        >
          <AppText variant="title" color={isAnswered ? colors.glow : colors.night} isCentered>
            I&apos;m here
          </AppText>
          {hasCheckedIn && (
            <AppText variant="caption" isCentered>
              You are counted
            </AppText>
          )}
        </Touchable>
      </RollCallDial>
      <Column gap="xs">
        <MemberCount count={count} />
        <AppText variant="aside" isCentered>
          {hasCheckedIn ? 'here tonight, counting you' : 'here tonight'}
        </AppText>
        <AppText variant="caption" isCentered>
          {formatCount(remainingMs / SECOND_MS, 'second')} left
        </AppText>
      </Column>
    </>
  );
}

export function ClosedPhase({ count, countdownMs, hasCheckedIn }) {
  return (
    <>
      <RollCallDial lightCount={count}>
        <MemberCount count={count} />
        <AppText variant="caption">{count === 1 ? 'was' : 'were'} here tonight</AppText>
      </RollCallDial>
      <Column>
        <Aside>{describeFinalCount({ count, hasCheckedIn })}</Aside>
        <AppText role="timer" variant="caption" isCentered>
          Next Roll Call in {formatCountdown(countdownMs)}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '58%',
    height: '58%',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.glow,
    boxShadow: `0 0 40px ${applyOpacity(colors.glow, 0.3)}`,
  },
  answered: { backgroundColor: colors.raised },
});
