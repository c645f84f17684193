import { detectContactDetail } from '@glowworm/domain/contactDetails';
import { parseText } from '@glowworm/domain/text';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { createId } from '../services/random';
import { draftChanged, sendAttempted, sendConfirmed } from '../store/slices/draftsSlice';
import { useAction } from './useAction';
import { useDailyRemaining } from './useDailyRemaining';
import { useWriteAccess } from './useWriteAccess';

function getTarget(pulseId) {
  return pulseId
    ? { key: pulseId, counterName: 'replies', callableName: 'createReply', input: { pulseId } }
    : { key: 'pulse', counterName: 'pulses', callableName: 'createPulse', input: {} };
}

/** Drafts and sends a reply to `pulseId`, or else a new pulse. `onSent` receives the new id. */
export function useComposer({ pulseId, onSent }) {
  const { key, counterName, callableName, input } = getTarget(pulseId);
  const dispatch = useDispatch();
  const { callFunction } = useServices();
  const draft = useSelector((state) => state.drafts[key]);
  const remaining = useDailyRemaining(counterName);
  const { canWrite, isSuspended } = useWriteAccess();
  const [contactDetail, setContactDetail] = useState(null);

  const text = draft?.text ?? '';
  const parsed = useMemo(() => parseText(text), [text]);
  // Resending the same text reuses the id, so a lost response cannot double the post.
  const isResend = draft?.attempt?.text === parsed.text;

  const sendAction = useAction(async () => {
    const attempt = isResend ? draft.attempt : { id: createId(), text: parsed.text };
    dispatch(sendAttempted({ key, attempt }));
    await callFunction(callableName, { ...attempt, ...input });
    dispatch(sendConfirmed({ key, text }));
    onSent(attempt.id);
  });

  return {
    text,
    length: parsed.length,
    textError: parsed.error,
    remaining,
    isSuspended,
    isSending: sendAction.isPending,
    canSend: canWrite && !parsed.error && (remaining > 0 || isResend),
    contactDetail,
    setText: (nextText) => dispatch(draftChanged({ key, text: nextText })),
    send() {
      const detected = isResend ? null : detectContactDetail(parsed.text);
      if (detected) setContactDetail(detected);
      else sendAction.run();
    },
    sendUnchecked: sendAction.run,
    dismissContactDetail: () => setContactDetail(null),
  };
}
