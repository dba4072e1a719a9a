import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SelectField from '../../../components/SelectField.js';
import { useAreas } from '../../../hooks/useAreas.js';
import AreaSheet from './AreaSheet.js';

/** A field whose value is the id of an upazila. */
export default function UpazilaField({ label, value, error, onChange }) {
  const { t } = useTranslation();
  const { describeArea } = useAreas();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        icon="map-marker-outline"
        label={label}
        text={describeArea(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AreaSheet
          isUpazilaOnly
          title={t('admin.areas.chooseUpazila')}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
