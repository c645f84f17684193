import { FEELINGS } from '@glowworm/domain/feelings';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { FeelingIcon } from '../common/Feelings';
import { Row } from '../common/Layout';

export const MapLegend = memo(function MapLegend() {
  return (
    <Row gap="xs" isSpread wraps style={styles.legend}>
      {FEELINGS.map((feeling) => (
        <Row key={feeling} gap="xs">
          <FeelingIcon feeling={feeling} />
          <AppText variant="tab">{feeling}</AppText>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { flexShrink: 0, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
