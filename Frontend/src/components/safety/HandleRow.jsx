import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

/** A blocked or suspended handle, with the button that undoes it. */
export function HandleRow({ handle, detail, label, ...buttonProps }) {
  return (
    <Card>
      <Row isSpread wraps>
        <Column style={styles.text}>
          <AppText variant="strong">{handle}</AppText>
          {detail && <AppText variant="caption">{detail}</AppText>}
        </Column>
        <Button
          label={label}
          aria-label={`${label} ${handle}`}
          variant="secondary"
          isCompact
          needsConnection
          {...buttonProps}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
