import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatDate } from '../../utils/format';
import { colors, sizes } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CalendarIcon } from '../common/icons';
import { inputStyles } from '../common/Input';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

// The picker deals in instants. Noon UTC keeps the calendar date the same in every zone.
const toInstant = (isoDate) => new Date(`${isoDate}T12:00:00Z`);
const toIsoDate = (instant) => instant.toISOString().slice(0, 10);

/** Every date is YYYY-MM-DD, and `value` is '' until one is chosen. */
export function NativeDateField({ label, value, minimumDate, maximumDate, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    mode: 'date',
    display: 'spinner',
    timeZoneName: 'UTC',
    value: toInstant(value || maximumDate),
    minimumDate: toInstant(minimumDate),
    maximumDate: toInstant(maximumDate),
    onValueChange: (event, instant) => onChange(toIsoDate(instant)),
  };
  const valueText = value ? formatDate(toInstant(value), 'UTC') : 'Choose a date';

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${valueText}`} style={inputStyles.box} onPress={openPicker}>
        <Row gap="md">
          <CalendarIcon size={sizes.icon} color={colors.soft} />
          <AppText color={value ? colors.ink : colors.soft}>{valueText}</AppText>
        </Row>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker {...pickerProps} themeVariant="dark" style={styles.picker} />
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
