import { useTranslation } from 'react-i18next';

import { useAreas } from './useAreas.js';
import { useFormatter } from './useFormatter.js';

/** Returns the functions that put an area, a list of areas and a user's posting into words. */
export function useAssignmentText() {
  const { t } = useTranslation();
  const { getName } = useFormatter();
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

  function formatPosting({ school, areaIds }) {
    return school ? getName(school) : formatAreas(areaIds);
  }

  return { formatArea, formatAreas, formatPosting };
}
