import { REPORT_REASONS } from '@glowworm/domain/moderation';
import { useSelector } from 'react-redux';
import { usePostActions } from '../../hooks/usePostActions';
import { selectIsOffline, selectUserId } from '../../store/selectors';
import { colors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Confirmation } from '../common/Confirmation';
import { FieldError } from '../common/FieldError';
import { BanIcon, FlagIcon, TrashIcon } from '../common/icons';
import { MenuGroup, MenuRow } from '../common/Menu';
import { Sheet } from '../common/Sheet';
import { HelpButton } from '../safety/HelpButton';

const REASON_ROWS = {
  spam: { label: 'Spam', detail: 'Selling, scams or the same thing again and again' },
  hate: { label: 'Hate', detail: 'Cruelty, threats or harassment' },
  self_harm: { label: 'Self-harm', detail: 'Someone may be in danger, or is urging harm' },
  other: { label: 'Other', detail: 'Anything else that breaks the rules' },
};

const DELETION_MESSAGES = {
  pulse: 'Its replies and reactions go with it. It still counts towards the day it was sent.',
  reply: 'It will be gone for everyone. It still counts towards the day it was sent.',
};

function MenuStep({ postType, post, goToStep }) {
  const isOwnPost = useSelector(selectUserId) === post.authorId;
  return (
    <MenuGroup>
      {isOwnPost && (
        <MenuRow
          label={`Delete ${postType}`}
          Icon={TrashIcon}
          isDanger
          onPress={() => goToStep('delete')}
        />
      )}
      {!isOwnPost && <MenuRow label="Report" Icon={FlagIcon} onPress={() => goToStep('report')} />}
      {!isOwnPost && (
        <MenuRow
          label={`Block ${post.authorHandle}`}
          Icon={BanIcon}
          onPress={() => goToStep('block')}
        />
      )}
    </MenuGroup>
  );
}

function ReportStep({ actions, goToStep, onClose }) {
  const isOffline = useSelector(selectIsOffline);

  function submitReport(reason) {
    actions.reportPost(reason);
    if (reason === 'self_harm') goToStep('helpOffer');
    else onClose();
  }

  return (
    <>
      <AppText color={colors.soft}>Nobody will learn that it was you.</AppText>
      <MenuGroup>
        {REPORT_REASONS.map((reason) => (
          <MenuRow
            key={reason}
            {...REASON_ROWS[reason]}
            accessory={null}
            disabled={isOffline}
            onPress={() => submitReport(reason)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

function HelpOfferStep({ actions, onClose }) {
  return (
    <>
      <FieldError message={actions.hasReportFailed && 'Your report did not go through.'} />
      <AppText color={colors.soft}>
        Moderators see these reports first, but nobody watches the app live. If it has shaken you,
        there are people you can talk to.
      </AppText>
      <HelpButton variant="primary" onOpen={onClose} />
    </>
  );
}

function BlockStep({ actions, onClose }) {
  return (
    <Confirmation
      message="Their words vanish for you, and they cannot reply or react to your pulses. We do not tell them. You can undo this from Me."
      confirmLabel="Block"
      onConfirm={actions.blockAuthor}
      onClose={onClose}
    />
  );
}

function DeleteStep({ postType, actions, onClose }) {
  return (
    <Confirmation
      message={DELETION_MESSAGES[postType]}
      confirmLabel="Delete"
      onConfirm={actions.deletePost}
      onClose={onClose}
    />
  );
}

function getStep({ postType, post, step = 'menu' }) {
  const steps = {
    menu: [MenuStep, `A ${postType} by ${post.authorHandle}`],
    report: [ReportStep, `Report this ${postType}`],
    helpOffer: [HelpOfferStep, 'Thank you for caring'],
    block: [BlockStep, `Block ${post.authorHandle}?`],
    delete: [DeleteStep, `Delete this ${postType}?`],
  };
  return steps[step];
}

/**
 * `target` is `{ postType, post, step }`, and `onChange(null)` closes the sheet. The steps share one
 * Sheet, because iOS cannot present a modal while another is being dismissed.
 */
export function PostOptionsSheet({ target, onChange }) {
  const actions = usePostActions(target);
  const [Step, title] = getStep(target);
  const onClose = () => onChange(null);
  return (
    <Sheet title={title} onClose={onClose}>
      <Step
        {...target}
        actions={actions}
        goToStep={(step) => onChange({ ...target, step })}
        onClose={onClose}
      />
    </Sheet>
  );
}
