import { LOGIN_CODE_LENGTH, toAsciiDigits } from '@pathchitra/functions/domain';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Field from '../../../components/Field.js';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../hooks/useTheme.js';

function extractCode(text) {
  return toAsciiDigits(text).replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}

/**
 * A one-time code in boxes. One transparent input overlays them, so that paste and SMS autofill work. The
 * digits stay ASCII in both languages, as in the SMS: a Bangla 4 looks like an ASCII 8.
 */
export default function CodeField({ label, error, value, onChange, ...inputProps }) {
  const { colors } = useTheme();

  // A seventh digit changes nothing, and must not submit the same code again.
  function handleTextChange(text) {
    const code = extractCode(text);
    if (code !== value) onChange(code);
  }

  function renderBox(_item, index) {
    const isNext = index === value.length;
    const borderColor = isNext ? colors.brandIcon : colors.inputBorder;
    const boxStyle = {
      backgroundColor: isNext ? colors.tintedPanel : colors.card,
      borderColor: error ? colors.danger : borderColor,
      borderWidth: isNext ? 2 : 1,
    };
    return (
      <View key={index} aria-hidden style={[styles.box, boxStyle]}>
        <AppText variant="title">{value[index]}</AppText>
      </View>
    );
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: LOGIN_CODE_LENGTH }, renderBox)}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleTextChange}
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.sm,
  },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
