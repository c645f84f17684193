import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { TitleHeader } from '../../components/common/Headers';
import {
  BanIcon,
  BookOpenIcon,
  EyeIcon,
  LifeBuoyIcon,
  ShieldIcon,
  UserXIcon,
} from '../../components/common/icons';
import { Column } from '../../components/common/Layout';
import { MenuGroup, MenuRow } from '../../components/common/Menu';
import { ScrollScreen } from '../../components/common/Screen';
import { AccountActions } from '../../components/me/AccountActions';
import { NotificationSwitch } from '../../components/me/NotificationSwitch';
import { RecentPulses } from '../../components/me/RecentPulses';
import { RemovalNotices } from '../../components/me/RemovalNotices';
import { SuspensionNotice } from '../../components/safety/SuspensionNotice';
import { useHasOpenReports } from '../../hooks/useHasOpenReports';
import { selectHandle, selectIsModerator } from '../../store/selectors';

export function MeScreen({ navigation }) {
  const handle = useSelector(selectHandle);
  const isModerator = useSelector(selectIsModerator);
  const hasOpenReports = useHasOpenReports();
  const createNavigationHandler = (screenName) => () => navigation.navigate(screenName);

  return (
    <ScrollScreen
      header={<TitleHeader title={handle} subtitle="The only name you have here" />}
      hasBottomBar
    >
      <SuspensionNotice />
      {isModerator && (
        <Column gap="sm">
          <AppText variant="label">Moderation</AppText>
          <MenuGroup>
            <MenuRow
              label="Moderation queue"
              detail={hasOpenReports ? 'Reports are waiting' : null}
              Icon={ShieldIcon}
              onPress={createNavigationHandler('ModerationQueue')}
            />
            <MenuRow
              label="Suspended handles"
              Icon={UserXIcon}
              onPress={createNavigationHandler('SuspendedHandles')}
            />
          </MenuGroup>
        </Column>
      )}
      <RecentPulses />
      <RemovalNotices />
      <Column gap="sm">
        <AppText variant="label">Settings</AppText>
        <MenuGroup>
          <NotificationSwitch />
          <MenuRow
            label="Blocked handles"
            Icon={BanIcon}
            onPress={createNavigationHandler('BlockedHandles')}
          />
          <MenuRow
            label="Everything we hold"
            Icon={EyeIcon}
            onPress={createNavigationHandler('AccountData')}
          />
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            label="Need help now?"
            Icon={LifeBuoyIcon}
            onPress={createNavigationHandler('Help')}
          />
          <MenuRow
            label="Rules and privacy"
            Icon={BookOpenIcon}
            onPress={createNavigationHandler('Policies')}
          />
        </MenuGroup>
        <AccountActions />
      </Column>
    </ScrollScreen>
  );
}
