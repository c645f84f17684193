import { useState } from 'react';
import { colors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Confirmation } from '../common/Confirmation';
import { Column } from '../common/Layout';
import { MenuGroup, SwitchRow } from '../common/Menu';
import { Sheet } from '../common/Sheet';

export function SuspensionSheet({ queueItem: { targetType, authorHandle }, onSuspend, onClose }) {
  const [shouldRemove, setShouldRemove] = useState(true);
  const [isConfirmingPermanent, setIsConfirmingPermanent] = useState(false);

  function suspendAuthor(term) {
    onClose();
    onSuspend({ term, shouldRemove });
  }

  if (isConfirmingPermanent) {
    return (
      <Sheet title={`Suspend ${authorHandle} for good?`} onClose={onClose}>
        <Confirmation
          message="It will not end unless a moderator lifts it."
          confirmLabel="Suspend permanently"
          onConfirm={() => suspendAuthor('permanent')}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={`Suspend ${authorHandle}`} onClose={onClose}>
      <AppText color={colors.soft}>
        They can still read, but not post, reply, react or drop a feeling.
      </AppText>
      <MenuGroup>
        <SwitchRow
          label={`Also remove this ${targetType}`}
          isOn={shouldRemove}
          onChange={setShouldRemove}
        />
      </MenuGroup>
      <Column gap="sm">
        <Button
          label="7 days"
          variant="secondary"
          needsConnection
          onPress={() => suspendAuthor('week')}
        />
        <Button label="Permanent" variant="danger" onPress={() => setIsConfirmingPermanent(true)} />
      </Column>
    </Sheet>
  );
}
