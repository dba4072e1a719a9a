import { Keyboard } from 'react-native';

import Field from './Field.js';
import SelectionBox from './SelectionBox.js';
import Touchable from './Touchable.js';

/** A field that shows `text` and opens a chooser when tapped. */
export default function SelectField({ label, hint, error, icon, text, placeholder, onPress }) {
  function openChooser() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable aria-label={text ? `${label}: ${text}` : label} onPress={openChooser}>
        <SelectionBox icon={icon} text={text} placeholder={placeholder} hasError={Boolean(error)} />
      </Touchable>
    </Field>
  );
}
