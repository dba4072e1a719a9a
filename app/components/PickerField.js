import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FONT_FAMILIES } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Button from './Button.js';
import Field from './Field.js';
import SelectField from './SelectField.js';
import SelectionBox from './SelectionBox.js';
import Sheet from './Sheet.js';

/** One choice among `options` with string values, made in the platform's own picker. */
export default function PickerField({ options, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label, icon, error, placeholder = t('common.choose') } = fieldProps;
  const text = options.find((option) => option.value === value)?.label;

  function renderPicker(props) {
    return (
      <Picker
        accessibilityLabel={label}
        selectedValue={value ?? ''}
        onValueChange={(nextValue) => onChange(nextValue)}
        {...props}
      >
        <Picker.Item label={placeholder} value="" />
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    );
  }

  // On iOS the picker is an inline wheel, so it gets a sheet.
  if (Platform.OS === 'ios') {
    const closeWheel = () => setIsWheelOpen(false);
    return (
      <>
        <SelectField {...fieldProps} text={text} onPress={() => setIsWheelOpen(true)} />
        <Sheet isVisible={isWheelOpen} title={label} isScrollable={false} onClose={closeWheel}>
          {renderPicker({ itemStyle: [styles.wheelItem, { color: colors.text }] })}
          <Button label={t('common.done')} onPress={closeWheel} />
        </Sheet>
      </>
    );
  }

  // On Android it opens its own dialog but cannot be styled, so it is a transparent overlay.
  return (
    <Field {...fieldProps}>
      <View>
        {/* The picker's label replaces its selection for TalkBack, which reads that from the box. */}
        <SelectionBox
          aria-hidden={false}
          icon={icon}
          text={text}
          placeholder={placeholder}
          hasError={Boolean(error)}
        />
        {renderPicker({ prompt: label, style: styles.overlay })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: FONT_FAMILIES.regular },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
});
