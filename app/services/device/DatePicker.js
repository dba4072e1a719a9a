import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

/** The platform's calendar: a dialog on Android, inline on iOS. Dates are `YYYY-MM-DD`. */
export default function DatePicker({ dateKey, language, theme, onSelect, onCancel }) {
  // Android opens its dialog again, at the first date, whenever one of these handlers changes.
  const [handlers] = useState({
    onValueChange: (event, date) => onSelect(format(date, 'yyyy-MM-dd')),
    onDismiss: onCancel,
  });

  return (
    <DateTimePicker
      mode="date"
      display={Platform.select({ ios: 'inline', android: 'default' })}
      value={parseISO(dateKey)}
      locale={language}
      accentColor={theme.colors.brandText}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      {...handlers}
    />
  );
}
