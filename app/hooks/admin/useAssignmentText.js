import { useTranslation } from 'react-i18next';

import { useAreas } from '../useAreas.js';
import { useFormatter } from '../useFormatter.js';

/** Returns the functions that put areas, a school and a user's assignment into words. */
export function useAssignmentText() {
  const { t } = useTranslation();
  const { formatDigits, getName } = useFormatter();
  const { describeArea, getArea, listChildren } = useAreas();

  // Divisions and districts share names, so their type is part of the text.
  function formatArea(areaId) {
    const type = getArea(areaId)?.type;
    return type ? t(`admin.areas.named.${type}`, { name: describeArea(areaId) }) : '…';
  }

  function formatAreas(areaIds) {
    const divisions = listChildren(null);
    const isNational = divisions.length > 1 && divisions.every(({ id }) => areaIds.includes(id));
    return isNational ? t('admin.areas.wholeCountry') : areaIds.map(formatArea).join('; ');
  }

  // Many schools share a name, so the EIIN tells them apart.
  function formatSchool(school) {
    return `${getName(school)} (${formatDigits(school.eiin)})`;
  }

  function formatAssignment({ school, areaIds }) {
    return school ? getName(school) : formatAreas(areaIds);
  }

  return { formatArea, formatAreas, formatAssignment, formatSchool };
}
