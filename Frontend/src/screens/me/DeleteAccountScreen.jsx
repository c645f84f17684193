import { parseHandle } from '@glowworm/domain/handles';
import { usePreventRemove } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Headers';
import { ScrollScreen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useField } from '../../hooks/useField';
import { selectHandle } from '../../store/selectors';
import { deleteAccount } from '../../store/sessionThunks';
import { toastShown } from '../../store/slices/toastSlice';
import { colors } from '../../utils/tokens';

const PROGRESS_MESSAGE = 'Deleting everything…';

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const handle = useSelector(selectHandle);
  const field = useField();
  const { run, isPending } = useAction(() => dispatch(deleteAccount(handle)), {
    successMessage: 'Everything is deleted. Take care.',
  });
  const isConfirmed = !handle || parseHandle(field.value).handle === handle;
  usePreventRemove(isPending, () => dispatch(toastShown('This will only take a moment.')));
  useAnnouncement(isPending ? PROGRESS_MESSAGE : null);

  return (
    <ScrollScreen
      header={<StackHeader title="Delete everything" />}
      footer={
        <Button
          label={isPending ? PROGRESS_MESSAGE : 'Delete everything'}
          variant="danger"
          needsConnection
          disabled={!isConfirmed}
          isBusy={isPending}
          onPress={run}
        />
      }
    >
      <AppText variant="pulse">It happens at once, and it cannot be undone.</AppText>
      {handle && (
        <TextField
          label="Type your handle to confirm"
          field={field}
          hint={`Your handle is ${handle}.`}
          autoComplete="off"
          readOnly={isPending}
        />
      )}
      <AppText color={colors.soft}>
        Your account, handle, pulses, replies, reactions, feeling drops, check-ins, notifications,
        reports and blocks are erased, and so are the replies to your pulses.
      </AppText>
      <AppText color={colors.soft}>
        We keep no backup, and nothing that would recognise you if you came back.
      </AppText>
    </ScrollScreen>
  );
}
