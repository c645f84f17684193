import { MAX_TEXT_LENGTH } from '@glowworm/domain/text';
import { colors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/Confirmation';
import { FieldError } from '../common/FieldError';

const TEXT_ERROR_MESSAGES = {
  tooLong: `That is more than ${MAX_TEXT_LENGTH} characters.`,
  tooLarge: 'That is far too much text to send.',
};
const CONTACT_DETAIL_NAMES = { phone: 'a phone number', email: 'an e-mail address' };

export function DraftLength({ composer: { length, textError } }) {
  return (
    <AppText
      variant="caption"
      color={textError in TEXT_ERROR_MESSAGES ? colors.alarm : colors.soft}
    >
      {length ?? `${MAX_TEXT_LENGTH}+`}/{MAX_TEXT_LENGTH}
    </AppText>
  );
}

/** The draft's error, and the question that is asked before sending contact details. */
export function DraftFeedback({ composer }) {
  return (
    <>
      <FieldError message={TEXT_ERROR_MESSAGES[composer.textError]} />
      {composer.contactDetail && (
        <ConfirmationSheet
          title="Could this identify someone?"
          message={`It seems to hold ${CONTACT_DETAIL_NAMES[composer.contactDetail]}, and every member can read it.`}
          confirmLabel="Send anyway"
          cancelLabel="Keep editing"
          variant="secondary"
          onConfirm={composer.sendUnchecked}
          onClose={composer.dismissContactDetail}
        />
      )}
    </>
  );
}
