import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import OptionSheet from '../../../components/OptionSheet.js';
import SelectField from '../../../components/SelectField.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** The choice for one unmatched name. `newNames` are the district's other names to be created. */
export default function ImportAreaCard({ area, newNames, onChoose }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { type, parent, name, rowCount, candidates, suggestedName, targetName } = area;
  const title = parent ? t('imports.areas.name', { name, parent: getName(parent) }) : name;

  const areaOptions = [...candidates, ...newNames.map((newName) => ({ name: newName }))]
    .map((candidate) => ({
      value: candidate.name,
      label: getName(candidate),
      icon: 'map-marker-outline',
    }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  const options = [
    type === 'upazila' && { value: name, label: t('imports.areas.create'), icon: 'plus' },
    ...areaOptions,
    { value: null, label: t('imports.areas.leaveOut'), icon: 'close' },
  ].filter(Boolean);
  const findOption = (value) => options.find((option) => option.value === value);
  const selectedOption = area.isAnswered ? findOption(targetName) : null;
  const suggestedOption = suggestedName && !targetName ? findOption(suggestedName) : null;

  return (
    <Card>
      <SelectField
        label={title}
        hint={`${t(`imports.column.${type}`)} · ${t('imports.file.rowCount', { count: rowCount })}`}
        icon={selectedOption?.icon}
        text={selectedOption?.label}
        placeholder={t('imports.areas.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      {suggestedOption && (
        <ChipRow>
          <Chip
            icon="lightbulb-on-outline"
            label={t('imports.areas.suggestion', { name: suggestedOption.label })}
            onPress={() => onChoose(suggestedName)}
          />
        </ChipRow>
      )}
      <OptionSheet
        isVisible={isSheetOpen}
        title={title}
        options={options}
        value={selectedOption?.value}
        onChange={onChoose}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
