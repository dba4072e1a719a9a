import { useTranslation } from 'react-i18next';

import FilterChip from '../../../components/FilterChip.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';
import { getCommonAreaType, listAreaFilterSteps } from '../../../utils/dashboard/area-scope.js';

/** One chip for each step from all of a reviewer's areas down to the selected one. */
export default function AreaFilterChips({ knownAreas, ownAreaIds, areaId, onChange }) {
  const { t } = useTranslation();
  const { formatAreaName } = useStatsText();

  return listAreaFilterSteps(knownAreas, ownAreaIds, areaId).map(
    ({ parentId, options, selectedId }) => (
      <FilterChip
        key={String(parentId)}
        icon="map-marker-outline"
        title={t('dashboard.filter.area')}
        options={[
          { value: parentId, label: t(`dashboard.filter.allAreas.${getCommonAreaType(options)}`) },
          ...options.map((area) => ({ value: area.id, label: formatAreaName(area) })),
        ]}
        value={selectedId ?? parentId}
        onChange={onChange}
      />
    ),
  );
}
