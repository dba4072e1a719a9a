import { MINUTE_MS } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { buildReportCsv } from '../../utils/monthly-report/report-csv.js';
import { buildReportFileName, fetchMonthlyReport } from '../../utils/monthly-report/report-data.js';
import { buildReportHtml } from '../../utils/monthly-report/report-html.js';
import { useCurrentUser } from '../useCurrentUser.js';
import { useOnlineAction } from '../useOnlineAction.js';
import { useServices } from '../useServices.js';

// A PDF and a CSV that are shared one after the other then hold the same figures.
const REUSE_DURATION_MS = 5 * MINUTE_MS;

/**
 * Returns `shareReport(format)`, which makes the 'pdf' or 'csv' of the selected month and opens
 * the share sheet, with `runningFormat` and `error`.
 */
export function useShareMonthlyReport({ scope, period, level }, { language, title }) {
  const services = useServices();
  const navigation = useNavigation();
  const authorName = useCurrentUser().name;
  const [lastFormat, setLastFormat] = useState(null);
  const lastResultRef = useRef(null);

  async function loadReport() {
    const request = { filter: scope.filter, period, level };
    const requestKey = JSON.stringify(request);
    const { requestKey: lastKey, report } = lastResultRef.current ?? {};
    if (lastKey === requestKey && services.clock.now() - report.createdAtMs < REUSE_DURATION_MS) {
      return report;
    }
    lastResultRef.current = { requestKey, report: await fetchMonthlyReport(services, request) };
    return lastResultRef.current.report;
  }

  const { runAction, isRunning, error } = useOnlineAction(async (format) => {
    setLastFormat(format);
    const report = await loadReport();
    // A slow download must not open the share sheet over whatever the user has opened since.
    if (!navigation.isFocused()) return;

    const { documents } = services;
    const file = { fileName: buildReportFileName(report), title };
    if (format === 'csv') {
      await documents.shareCsv({ ...file, csv: buildReportCsv(report, { language }) });
    } else {
      const fonts = await documents.loadFonts();
      await documents.sharePdf({
        ...file,
        html: buildReportHtml(report, { language, authorName, fonts }),
      });
    }
  });

  return { shareReport: runAction, runningFormat: isRunning ? lastFormat : null, error };
}
