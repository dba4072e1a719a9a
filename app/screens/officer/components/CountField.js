import { toAsciiDigits } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../components/Field.js';
import IconButton from '../../../components/IconButton.js';
import TextField from '../../../components/TextField.js';
import { CONTROL_HEIGHT, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** A count that is typed or stepped. The steps stay within 0 to `max`; the schema checks typed text. */
export default function CountField({ label, hint, error, max, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const count = Number.parseInt(toAsciiDigits(String(value)), 10);

  function renderStepButton({ step, ...buttonProps }) {
    const nextCount = Math.min(max, Math.max(0, (count || 0) + step));
    return (
      <IconButton
        fill="tintedCard"
        disabled={step > 0 ? count >= max : count <= 0}
        onPress={() => onChange(formatDigits(String(nextCount)))}
        style={styles.step}
        {...buttonProps}
      />
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <TextField
          aria-label={label}
          hasError={Boolean(error)}
          value={value}
          onChange={onChange}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          style={styles.input}
          {...inputProps}
        />
        {renderStepButton({ step: -1, icon: 'minus', label: t('officer.visit.decreaseCount') })}
        {renderStepButton({ step: 1, icon: 'plus', label: t('officer.visit.increaseCount') })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1 },
  step: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
