import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '../theme';
import { formInput } from './formInput';
import { InputButton } from './InputButton';
import { Labelled } from './Labelled';

const MODES = {
  date: { stored: 'YYYY-MM-DD', shown: 'D MMM YYYY', icon: 'calendar-outline' },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'clock-outline' },
};

/**
 * A date ("2027-01-06") or, with `mode="time"`, a time of day ("06:30"). Values are wall-clock
 * text, so the phone's time zone never shifts a site's. `min` and `max` bound a date.
 */
export const DateTimeField = formInput(function DateTimeField({
  label,
  hint,
  error,
  mode = 'date',
  value,
  min,
  max,
  onChange,
  disabled,
  style,
}) {
  const [open, setOpen] = useState(false);
  const { stored, shown, icon } = MODES[mode];
  const toDate = (text) => (text ? moment(text, stored).toDate() : undefined);

  function choose(_event, date) {
    // Android's picker is a dialog that has now closed. The wheel on iOS stays until folded away.
    if (Platform.OS === 'android') setOpen(false);
    onChange(moment(date).format(stored));
  }

  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      <InputButton
        label={label}
        text={value ? moment(value, stored).format(shown) : 'Choose…'}
        icon={icon}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          value={toDate(value) ?? new Date()}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          is24Hour
          themeVariant="dark"
          accentColor={colors.accent}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
});
