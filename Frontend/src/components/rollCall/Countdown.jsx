import { StyleSheet } from 'react-native';
import { formatCountdown } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

/** Each digit has its own cell, because the typeface's digits differ in width. */
export function Countdown({ durationMs }) {
  const text = formatCountdown(durationMs);
  return (
    <Row accessible role="timer" aria-label={text} gap={null}>
      {[...text].map((character, index) => (
        <AppText
          key={index}
          variant="numeral"
          isCentered
          style={[styles.character, character !== ':' && styles.digit]}
        >
          {character}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  character: { fontSize: 28, lineHeight: 38 },
  digit: { minWidth: 19 },
});
