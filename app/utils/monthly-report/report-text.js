import { createI18n } from '../../locales/index.js';
import { createStatsText } from '../dashboard/stats-text.js';
import { createFormatter } from '../formatter.js';

/** Returns `t` and the formatting functions for a report, whose language may differ from the app's. */
export function createReportText(report, language) {
  const { t } = createI18n(language);
  const formatter = createFormatter(t, language, { now: () => report.createdAtMs });
  return { t, ...formatter, ...createStatsText(t, formatter) };
}
