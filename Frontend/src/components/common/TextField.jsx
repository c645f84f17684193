import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { Column, Row } from './Layout';

/** A labelled single-line input. `field` comes from `useField`. */
export function TextField({ label, field, hint, accessory, ...inputProps }) {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row>
        <Column fills>
          <Input
            aria-label={label}
            value={field.value}
            onChangeText={field.setValue}
            autoCapitalize="none"
            autoCorrect={false}
            {...inputProps}
          />
        </Column>
        {accessory}
      </Row>
      <FieldError message={field.error} />
      {hint && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}
