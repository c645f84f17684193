import { FEELINGS } from '@glowworm/domain/feelings';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, feelingColors, radii, sizes, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { CloudRainIcon, LeafIcon, MoonIcon, SunriseIcon, WindIcon } from './icons';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const ICONS = {
  calm: LeafIcon,
  tired: MoonIcon,
  hopeful: SunriseIcon,
  sad: CloudRainIcon,
  anxious: WindIcon,
};

export function FeelingIcon({ feeling, size = 16 }) {
  const Icon = ICONS[feeling];
  return <Icon size={size} color={feelingColors[feeling]} />;
}

/** The non-zero counts, as icons. */
export function FeelingCounts({ counts }) {
  return (
    <Row gap="md" wraps>
      {FEELINGS.filter((feeling) => counts[feeling] > 0).map((feeling) => (
        <Row
          key={feeling}
          collapsable={false}
          role="img"
          aria-label={`${feeling} ${counts[feeling]}`}
          gap="xs"
        >
          <FeelingIcon feeling={feeling} />
          <AppText variant="caption">{counts[feeling]}</AppText>
        </Row>
      ))}
    </Row>
  );
}

/** Five buttons. `counts` and `selectedFeeling` are optional. */
export function FeelingPicker({ counts, selectedFeeling, onSelect, ...touchableProps }) {
  return (
    <Row gap="xs" wraps>
      {FEELINGS.map((feeling) => {
        const isSelected = feeling === selectedFeeling;
        const color = feelingColors[feeling];
        const label = counts ? `${feeling} ${counts[feeling]}` : feeling;
        return (
          <Touchable
            key={feeling}
            aria-label={isSelected ? `${label}, yours` : label}
            onPress={() => onSelect(feeling)}
            style={[
              styles.option,
              isSelected && { borderColor: color, backgroundColor: applyOpacity(color, 0.14) },
            ]}
            {...touchableProps}
          >
            <FeelingIcon feeling={feeling} size={sizes.icon} />
            <AppText
              variant="tab"
              isCentered
              style={styles.name}
              color={isSelected ? colors.ink : colors.soft}
            >
              {feeling}
            </AppText>
            {counts && (
              <AppText variant="strong" color={isSelected ? colors.ink : colors.soft}>
                {counts[feeling]}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Gives equal buttons at the default text size. Larger text widens and wraps them.
  name: { minWidth: 45 },
  option: {
    flexGrow: 1,

    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
});
