import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { ComposeScreen } from '../screens/colony/ComposeScreen';
import { NotificationsScreen } from '../screens/colony/NotificationsScreen';
import { PulseDetailScreen } from '../screens/colony/PulseDetailScreen';
import { AccountDataScreen } from '../screens/me/AccountDataScreen';
import { DeleteAccountScreen } from '../screens/me/DeleteAccountScreen';
import { OwnPulsesScreen } from '../screens/me/OwnPulsesScreen';
import { ModerationQueueScreen } from '../screens/moderation/ModerationQueueScreen';
import { SuspendedHandlesScreen } from '../screens/moderation/SuspendedHandlesScreen';
import { AgeGateScreen } from '../screens/onboarding/AgeGateScreen';
import { HandlePickerScreen } from '../screens/onboarding/HandlePickerScreen';
import { LoadingScreen } from '../screens/onboarding/LoadingScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { BlockedHandlesScreen } from '../screens/safety/BlockedHandlesScreen';
import { HelpScreen } from '../screens/safety/HelpScreen';
import { PoliciesScreen } from '../screens/safety/PoliciesScreen';
import {
  selectIsModerator,
  selectIsMotionReduced,
  selectProfile,
  selectUserId,
} from '../store/selectors';
import { colors } from '../utils/tokens';
import { MemberTabs } from './MemberTabs';

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.night } };

// The first screen of each stage is where that stage opens.
const SCREENS_BY_STAGE = {
  signedOut: { AgeGate: AgeGateScreen, SignIn: SignInScreen },
  loading: { Loading: LoadingScreen },
  needsHandle: { HandlePicker: HandlePickerScreen, DeleteAccount: DeleteAccountScreen },
  member: {
    Tabs: MemberTabs,
    Compose: ComposeScreen,
    PulseDetail: PulseDetailScreen,
    Notifications: NotificationsScreen,
    OwnPulses: OwnPulsesScreen,
    BlockedHandles: BlockedHandlesScreen,
    AccountData: AccountDataScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};
const MODERATOR_SCREENS = {
  ModerationQueue: ModerationQueueScreen,
  SuspendedHandles: SuspendedHandlesScreen,
};
const PUBLIC_SCREENS = { Help: HelpScreen, Policies: PoliciesScreen };

function selectStage(state) {
  if (!selectUserId(state)) return 'signedOut';
  const profile = selectProfile(state);
  if (!profile) return 'loading';
  return profile.handle ? 'member' : 'needsHandle';
}

export function RootNavigator() {
  const stage = useSelector(selectStage);
  const isModerator = useSelector(selectIsModerator);
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const screens = {
    ...SCREENS_BY_STAGE[stage],
    ...(isModerator && MODERATOR_SCREENS),
    ...PUBLIC_SCREENS,
  };

  function getScreenOptions({ route }) {
    const animation = route.name === 'Compose' ? 'slide_from_bottom' : 'default';
    return { headerShown: false, animation: isMotionReduced ? 'none' : animation };
  }

  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={getScreenOptions}>
        <Stack.Group navigationKey={stage}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={({ params }) => params?.pulseId}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
