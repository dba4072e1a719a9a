import { useState } from 'react';

import Chip from './Chip.js';
import OptionSheet from './OptionSheet.js';

/** A chip that opens a sheet of options. The first option means "no filter". */
export default function FilterChip({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        aria-label={`${title}: ${label}`}
        aria-expanded={isOpen}
        icon={icon}
        label={label}
        trailingIcon="chevron-down"
        isSelected={value !== options[0].value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
