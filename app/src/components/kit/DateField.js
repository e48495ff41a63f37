import { formatDate } from '@aliquot/core/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FieldFrame, inputStyle } from './Field';
import { Text } from './Text';
import { Touch } from './Touch';

const toDate = (date) => (date ? parseISO(date) : undefined);

/** Picks a `YYYY-MM-DD` date from `earliest` to `latest`, with the platform's own picker. */
export function DateField({ value, onChange, earliest, latest, ...frame }) {
  const [hasWheels, setWheels] = useState(false);
  const choose = (date) => onChange(format(date, 'yyyy-MM-dd'));
  const picker = {
    value: toDate(value || earliest || latest) ?? new Date(),
    minimumDate: toDate(earliest),
    maximumDate: toDate(latest),
    onValueChange: (_event, date) => choose(date),
  };

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` whenever the form is drawn again.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheels report only a turn, so the date that they open on counts as chosen.
    if (!value) choose(picker.value);
    setWheels(!hasWheels);
  }

  return (
    <>
      <FieldFrame isFocused={hasWheels} {...frame}>
        <Touch aria-label={frame.label} onPress={open} style={inputStyle}>
          <Text variant="heading" weight={600} color={value ? 'ink' : 'grey'}>
            {value ? formatDate(value) : 'Choose a date'}
          </Text>
        </Touch>
      </FieldFrame>
      {hasWheels && <DateTimePicker display="spinner" {...picker} />}
    </>
  );
}
