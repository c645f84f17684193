import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { signOut } from '../../store/sessionThunks';
import { ConfirmationSheet } from '../common/Confirmation';
import { LogOutIcon, TrashIcon } from '../common/icons';
import { MenuGroup, MenuRow } from '../common/Menu';

export function AccountActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutAction = useAction(() => dispatch(signOut()));

  return (
    <>
      <MenuGroup>
        <MenuRow
          label="Sign out"
          Icon={LogOutIcon}
          accessory={null}
          disabled={signOutAction.isPending}
          onPress={() => setIsConfirming(true)}
        />
        <MenuRow
          label="Delete everything"
          Icon={TrashIcon}
          isDanger
          accessory={null}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          message="The saved Colony and any drafts are cleared from this phone. Your account stays, and the same address brings you back."
          confirmLabel="Sign out"
          variant="secondary"
          needsConnection={false}
          onConfirm={signOutAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
