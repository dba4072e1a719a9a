import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter } from '../utils/formatter.js';
import { useServices } from './useServices.js';

/** Returns the functions that format numbers, dates and names in the user's language. */
export function useFormatter() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  return useMemo(() => createFormatter(t, i18n.language, clock), [t, i18n.language, clock]);
}
