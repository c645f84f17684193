import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChevronRightIcon } from './icons';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export function MenuGroup({ children, ...cardProps }) {
  return (
    <Card isPadded={false} style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const CHEVRON = <ChevronRightIcon size={sizes.icon} color={colors.soft} />;

export function MenuRow({ label, detail, Icon, isDanger, accessory = CHEVRON, ...touchableProps }) {
  const color = isDanger ? colors.alarm : colors.ink;
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {Icon && <Icon size={sizes.icon} color={color} />}
      <Column fills>
        <AppText color={color}>{label}</AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </Column>
      {accessory}
    </Touchable>
  );
}

/** The whole row is the switch, which gives it one name and a full-size target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      accessory={track}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  track: { width: 44, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.glow },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.night },
});
