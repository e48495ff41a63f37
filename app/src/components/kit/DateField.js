import { formatDate } from '@aliquot/core/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { FieldFrame, inputStyle } from './Field';
import { Text } from './Text';
import { Touch } from './Touch';

const toDate = (date) => (date ? parseISO(date) : undefined);

/** Picks a `YYYY-MM-DD` date from `earliest` to `latest`, with the platform's own picker. */
export function DateField({ value, onChange, earliest, latest, ...frame }) {
  const [isPicking, setPicking] = useState(false);

  function pick(_event, date) {
    // Android's dialog closes itself. On iOS the wheels stay until the field is tapped again.
    if (Platform.OS === 'android') setPicking(false);
    onChange(format(date, 'yyyy-MM-dd'));
  }

  return (
    <>
      <FieldFrame isFocused={isPicking} {...frame}>
        <Touch aria-label={frame.label} onPress={() => setPicking(!isPicking)} style={inputStyle}>
          <Text variant="heading" weight={600} color={value ? 'ink' : 'grey'}>
            {value ? formatDate(value) : 'Choose a date'}
          </Text>
        </Touch>
      </FieldFrame>
      {isPicking && (
        <DateTimePicker
          value={toDate(value || earliest || latest) ?? new Date()}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          minimumDate={toDate(earliest)}
          maximumDate={toDate(latest)}
          onValueChange={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
