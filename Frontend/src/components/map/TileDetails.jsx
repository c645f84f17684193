import { FEELINGS, getDominantFeeling } from '@glowworm/domain/feelings';
import { StyleSheet, View } from 'react-native';
import { feelingColors, radii, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { XIcon } from '../common/icons';
import { Row } from '../common/Layout';

const MAX_BAR_PERCENT = 55;

export function TileDetails({ counts, onClose }) {
  const dominantFeeling = getDominantFeeling(counts);
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText variant="heading">Mostly {dominantFeeling} here</AppText>
        <IconButton label="Close" Icon={XIcon} variant="plain" onPress={onClose} />
      </Row>
      {FEELINGS.map((feeling) => {
        const count = counts[feeling] ?? 0;
        const width = `${(MAX_BAR_PERCENT * count) / counts[dominantFeeling]}%`;
        return (
          <Row key={feeling} accessible role="img" aria-label={`${feeling} ${count}`}>
            <AppText variant="caption" style={styles.name}>
              {feeling}
            </AppText>
            {count > 0 && (
              <View style={[styles.bar, { width, backgroundColor: feelingColors[feeling] }]} />
            )}
            <AppText variant="caption">{count}</AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.xs, paddingRight: spacing.xs },
  name: { minWidth: 52, flexShrink: 0 },
  bar: { height: 8, flexShrink: 1, borderRadius: radii.pill },
});
