import { getDateKeyStartMs } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormatter } from '../hooks/useFormatter.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';
import { useTodayKey } from '../hooks/useTodayKey.js';
import Button from './Button.js';
import SelectField from './SelectField.js';
import Sheet from './Sheet.js';

/** A date, chosen in the platform's calendar. `value` is `YYYY-MM-DD` or null. */
export default function DateField({ value, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const theme = useTheme();
  const { formatDate } = useFormatter();
  const todayKey = useTodayKey();
  const [shownDateKey, setShownDateKey] = useState(null);
  const isOpen = shownDateKey !== null;
  const closePicker = () => setShownDateKey(null);
  // Android's calendar is a dialog with its own buttons.
  const isDialog = Platform.OS === 'android';

  function selectDate(dateKey) {
    closePicker();
    onChange(dateKey);
  }

  const picker = isOpen && (
    <DatePicker
      dateKey={shownDateKey}
      language={i18n.language}
      theme={theme}
      onSelect={isDialog ? selectDate : setShownDateKey}
      onCancel={closePicker}
    />
  );
  // iOS also reports a new date while its month wheel turns, so the sheet waits for Done.
  const doneButton = <Button label={t('common.done')} onPress={() => selectDate(shownDateKey)} />;

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        text={value && formatDate(getDateKeyStartMs(value))}
        onPress={() => setShownDateKey(value ?? todayKey)}
      />
      {isDialog ? (
        picker
      ) : (
        <Sheet
          isVisible={isOpen}
          title={fieldProps.label}
          footer={doneButton}
          onClose={closePicker}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
