import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice.js';
import { useNewFlags } from '../../../hooks/reports/useNewFlags.js';
import { useOpenReport } from '../../../hooks/reports/useOpenReport.js';
import { useReportTitle } from '../../../hooks/reports/useReportTitle.js';

// Opening a report removes its notice, and the next one appears.
const MAX_NOTICE_COUNT = 3;

/** Points to each newly flagged report, with its reason, until the teacher opens it. */
export default function NewFlagNotices() {
  const { t } = useTranslation();
  const getReportTitle = useReportTitle();
  const openReport = useOpenReport();

  return useNewFlags()
    .slice(0, MAX_NOTICE_COUNT)
    .map((report) => (
      <Notice
        key={report.id}
        tone="danger"
        icon="flag-outline"
        title={t('capture.home.flagged', { title: getReportTitle(report) })}
        message={report.flagReason}
        onPress={() => openReport(report)}
      />
    ));
}
