import { colors } from '../../utils/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

/** The body of a sheet that asks before acting. Either answer closes the sheet. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  needsConnection = true,
  onConfirm,
  onClose,
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <>
      <AppText color={colors.soft}>{message}</AppText>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={variant}
          needsConnection={needsConnection}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel} variant="quiet" onPress={onClose} />
      </Column>
    </>
  );
}

export function ConfirmationSheet({ title, ...confirmationProps }) {
  return (
    <Sheet title={title} onClose={confirmationProps.onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
