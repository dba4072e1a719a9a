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

/** A date, chosen in the platform's calendar. `value` and both limits are `YYYY-MM-DD` or null. */
export default function DateField({ value, minDateKey, maxDateKey, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const theme = useTheme();
  const { formatDate } = useFormatter();
  const todayKey = useTodayKey();
  const [isOpen, setIsOpen] = useState(false);
  const shownDateKey = value ?? maxDateKey ?? todayKey;
  const closePicker = () => setIsOpen(false);

  function selectDate(dateKey) {
    closePicker();
    onChange(dateKey);
  }

  const picker = isOpen && (
    <DatePicker
      dateKey={shownDateKey}
      minDateKey={minDateKey}
      maxDateKey={maxDateKey}
      language={i18n.language}
      theme={theme}
      onSelect={selectDate}
      onCancel={closePicker}
    />
  );
  // iOS reports no change for a tap on the date that its calendar opened on.
  const doneButton = <Button label={t('common.done')} onPress={() => selectDate(shownDateKey)} />;

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        text={value && formatDate(getDateKeyStartMs(value))}
        onPress={() => setIsOpen(true)}
      />
      {/* Android's calendar is a dialog of its own. */}
      {Platform.OS === 'android' ? (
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
