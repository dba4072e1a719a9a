import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createStatsText } from '../../utils/dashboard/stats-text.js';
import { useFormatter } from '../useFormatter.js';

/** Returns the wording of areas, periods and statistics in the app's language. */
export function useStatsText() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createStatsText(t, formatter), [t, formatter]);
}
