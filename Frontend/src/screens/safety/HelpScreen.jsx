import { HELP_DIRECTORY_URL, HELP_LINES } from '@glowworm/domain/helpLines';
import { useState } from 'react';
import { Linking } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Headers';
import { GlobeIcon } from '../../components/common/icons';
import { MenuGroup, MenuRow } from '../../components/common/Menu';
import { ScrollScreen } from '../../components/common/Screen';
import { CountrySheet } from '../../components/safety/CountrySheet';
import { useAction } from '../../hooks/useAction';
import { getDeviceRegion } from '../../services/device';
import { colors } from '../../utils/tokens';

export function HelpScreen() {
  const [regionCode, setRegionCode] = useState(getDeviceRegion);
  const [isChoosing, setIsChoosing] = useState(false);
  const helpLine = HELP_LINES[regionCode];
  const openUrl = useAction((url) => Linking.openURL(url), {
    errorMessages: { default: 'This device could not open that. Please try from a phone.' },
  });

  return (
    <ScrollScreen header={<StackHeader title="Need help now?" />}>
      <AppText variant="pulse">
        You do not have to be in a crisis to call. Someone will listen.
      </AppText>
      <MenuGroup>
        <MenuRow
          label={helpLine?.country ?? 'Somewhere else'}
          detail="Change country"
          Icon={GlobeIcon}
          onPress={() => setIsChoosing(true)}
        />
      </MenuGroup>
      {helpLine && (
        <Button
          label={`Call ${helpLine.phoneNumber}`}
          onPress={() => openUrl.run(`tel:${helpLine.phoneNumber.replaceAll(' ', '')}`)}
        />
      )}
      <Button
        label="Open findahelpline.com"
        variant={helpLine ? 'secondary' : 'primary'}
        onPress={() => openUrl.run(HELP_DIRECTORY_URL)}
      />
      <AppText color={colors.soft}>
        Nobody watches Glowworm live. If you or someone else is in danger right now, call your local
        emergency number.
      </AppText>
      {isChoosing && (
        <CountrySheet
          selectedCode={helpLine ? regionCode : null}
          onSelect={setRegionCode}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ScrollScreen>
  );
}
