import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useCallable } from '../../hooks/useAction';
import { selectIsOffline, selectProfile } from '../../store/selectors';
import { BellIcon } from '../common/icons';
import { SwitchRow } from '../common/Menu';

export function NotificationSwitch() {
  const storedValue = useSelector((state) => Boolean(selectProfile(state)?.notifyReplies));
  const isOffline = useSelector(selectIsOffline);
  const update = useCallable('updateSettings');
  const [requestedValue, setRequestedValue] = useState(null);
  if (requestedValue === storedValue) setRequestedValue(null);

  async function changeSetting(notifyReplies) {
    setRequestedValue(notifyReplies);
    if (!(await update.run({ notifyReplies }))) setRequestedValue(null);
  }

  return (
    <SwitchRow
      label="Notify me of replies"
      Icon={BellIcon}
      isOn={requestedValue ?? storedValue}
      disabled={isOffline || update.isPending}
      isDimmed={isOffline}
      onChange={changeSetting}
    />
  );
}
