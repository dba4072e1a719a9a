import { useState } from 'react';

import SelectField from '../../../components/SelectField.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import SchoolSheet from './SchoolSheet.js';

/** A field whose value is the id of an open school. It shows `school`, which `onSelect` replaces. */
export default function SchoolField({ label, school, error, onChange, onSelect }) {
  const { formatSchool } = useAssignmentText();
  const [isOpen, setIsOpen] = useState(false);

  function selectSchool(selectedSchool) {
    onSelect(selectedSchool);
    onChange(selectedSchool.id);
  }

  return (
    <>
      <SelectField
        icon="school-outline"
        label={label}
        text={school && formatSchool(school)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SchoolSheet status="open" onSelect={selectSchool} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
