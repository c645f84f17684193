import { inputStyles } from '@glowworm/frontend/src/components/common/Input';

const { paddingHorizontal, ...boxStyle } = inputStyles.box;
const STYLE = {
  ...boxStyle,
  ...inputStyles.text,
  paddingInline: paddingHorizontal,
  boxSizing: 'border-box',
  borderStyle: 'solid',
  colorScheme: 'dark',
};

export function BrowserDateField({ label, value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      autoComplete="off"
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  );
}
