import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FONT_FAMILIES, ITEM_GAP, SPACING, TEXT_VARIANTS } from '../constants/theme.js';
import { useFormatter } from '../hooks/useFormatter.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Field from './Field.js';
import FieldBox from './FieldBox.js';
import IconButton from './IconButton.js';

/**
 * A text input. `maxLength` adds a counter, `action` holds the props of an IconButton at its end,
 * and other props, `ref` included, go to the TextInput.
 */
export default function TextField({
  label,
  hint,
  error,
  hasError = Boolean(error),
  icon,
  action,
  value,
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { formatDigits } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const { maxLength, multiline, inputMode, enterKeyHint } = inputProps;
  const text = String(value ?? '');
  const showsCounter = Boolean(maxLength) && !inputMode;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldBox icon={icon} hasError={hasError} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          cursorColor={colors.brandIcon}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textHint}
          // By default the keyboard would close and open again on its way to the next field.
          submitBehavior={enterKeyHint === 'next' ? 'submit' : undefined}
          style={[styles.input, multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {showsCounter && (
          <AppText
            variant="caption"
            color="textHint"
            maxFontSizeMultiplier={1.3}
            style={[styles.counter, multiline && styles.multilineCounter]}
          >
            {formatDigits(`${text.length}/${maxLength}`)}
          </AppText>
        )}
        {action && <IconButton color="textSecondary" style={styles.action} {...action} />}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: ITEM_GAP + 2,
    paddingBottom: ITEM_GAP,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    includeFontPadding: false,
    // FieldBox draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, marginBottom: SPACING.md, textAlignVertical: 'top' },
  counter: { flexShrink: 0 },
  multilineCounter: { position: 'absolute', right: ITEM_GAP, bottom: SPACING.xs },
  action: { marginRight: -10 },
});
