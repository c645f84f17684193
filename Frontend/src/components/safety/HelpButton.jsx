import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';

export function HelpButton({ variant = 'quiet', onOpen, ...buttonProps }) {
  const navigation = useNavigation();

  function openHelp() {
    onOpen?.();
    navigation.navigate('Help');
  }

  return <Button label="Need help now?" variant={variant} onPress={openHelp} {...buttonProps} />;
}
