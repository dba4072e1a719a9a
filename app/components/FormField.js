import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from './TextField.js';

/**
 * Connects the field component `as` to react-hook-form. A schema's message is a translation key,
 * into which `errorValues` is interpolated.
 */
export default function FormField({
  control,
  name,
  as: FieldComponent = TextField,
  errorValues,
  onChange,
  ...props
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const { ref: inputRef, value, onBlur, onChange: setValue } = field;

  function handleChange(nextValue) {
    setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <FieldComponent
      ref={inputRef}
      value={value}
      onChange={handleChange}
      onBlur={onBlur}
      error={error && t([error.message ?? '', 'validation.invalid'], errorValues)}
      {...props}
    />
  );
}
