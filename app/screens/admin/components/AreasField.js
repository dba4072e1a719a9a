import { MAX_AREA_COUNT, removeContainedAreas } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import Field from '../../../components/Field.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { showToast } from '../../../utils/toast.js';
import AreaSheet from './AreaSheet.js';

/** A field whose value is a list of area ids, none of which contains another. */
export default function AreasField({ label, value: areaIds, error, onChange }) {
  const { t } = useTranslation();
  const { getArea, listChildren } = useAreas();
  const { formatArea } = useAssignmentText();
  const [isOpen, setIsOpen] = useState(false);

  function addArea(areaId) {
    if (areaId === null) {
      onChange(listChildren(null).map((division) => division.id));
      return;
    }
    const coveringId = getArea(areaId).areaPath.find((id) => areaIds.includes(id));
    if (coveringId) {
      showToast(t('admin.users.areaCovered', { name: formatArea(coveringId) }), 'info');
      return;
    }
    const areas = [...areaIds, areaId].map((id) => getArea(id) ?? { id, areaPath: [id] });
    onChange(removeContainedAreas(areas).map((area) => area.id));
  }

  return (
    <Field label={label} error={error} hint={t('admin.users.areasHint', { max: MAX_AREA_COUNT })}>
      {areaIds.length > 0 && (
        <ChipRow>
          {areaIds.map((areaId) => (
            <Chip
              key={areaId}
              isSelected
              aria-label={t('admin.search.remove', { name: formatArea(areaId) })}
              label={formatArea(areaId)}
              trailingIcon="close"
              onPress={() => onChange(areaIds.filter((id) => id !== areaId))}
            />
          ))}
        </ChipRow>
      )}
      <Button
        variant="secondary"
        icon="map-marker-plus-outline"
        label={t('admin.users.addArea')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AreaSheet
          allowsCountry
          title={t('admin.areas.choose')}
          onSelect={addArea}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
