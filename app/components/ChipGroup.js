import Chip from './Chip.js';
import ChipRow from './ChipRow.js';
import Field from './Field.js';

/** One choice among `options`, as chips. */
export default function ChipGroup({ label, error, options, value, onChange, isScrollable }) {
  return (
    <Field label={label} error={error}>
      <ChipRow isScrollable={isScrollable}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
