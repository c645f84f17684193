import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MAX_DISPLAY_FONT_SCALE, sizes, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeftIcon, XIcon } from './icons';
import { Column, Row } from './Layout';

/** The header of a screen that was opened from another. */
export function StackHeader({ title, isModal, action }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        label={isModal ? 'Close' : 'Back'}
        Icon={isModal ? XIcon : ArrowLeftIcon}
        onPress={navigation.goBack}
      />
      <Column fills>
        <AppText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {title}
        </AppText>
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function TitleHeader({ title, subtitle, action, children }) {
  return (
    <Row style={styles.header}>
      <Column fills>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle && <AppText variant="caption">{subtitle}</AppText>}
        {children}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md, paddingBottom: spacing.sm },
  action: { minWidth: sizes.touchTarget },
});
