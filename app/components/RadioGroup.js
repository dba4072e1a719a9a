import { View } from 'react-native';

import Field from './Field.js';
import Touchable from './Touchable.js';

/**
 * The roles and selection of a single choice. `renderOption(option, isSelected)` draws each.
 * A group without a visible `label` needs an `aria-label`.
 */
export default function RadioGroup({
  label,
  'aria-label': groupName = label,
  hint,
  error,
  options,
  value,
  onChange,
  style,
  optionStyle,
  renderOption,
}) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={groupName} style={style}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={optionStyle}
          >
            {renderOption(option, option.value === value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
