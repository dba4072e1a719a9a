import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenReport } from '../hooks/reports/useOpenReport.js';
import { useReportTitle } from '../hooks/reports/useReportTitle.js';
import { useFormatter } from '../hooks/useFormatter.js';
import BadgePills from './BadgePills.js';
import ListRow from './ListRow.js';
import ReportPhoto from './ReportPhoto.js';
import StatusPill from './StatusPill.js';

/**
 * A received report in a list. It opens the report, unless `onPress(report)` is given.
 * `showsSchool` suits a list of many schools, and `detail` adds a line of text.
 */
function ReportRow({ report, showsSchool = false, detail, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime, getName } = useFormatter();
  const getReportTitle = useReportTitle();
  const openReport = useOpenReport();

  const [title, ...subtitleLines] = [
    showsSchool && getName(report.schoolSnapshot),
    getReportTitle(report),
    detail,
    formatRelativeDateTime(report.capturedAtMs),
  ].filter(Boolean);

  return (
    <ListRow
      leading={<ReportPhoto photoKey={report.photoKey} size="thumbnail" />}
      title={title}
      subtitle={subtitleLines.join('\n')}
      note={report.status === 'flagged' && t('capture.flagReason', { reason: report.flagReason })}
      noteColor="danger"
      trailing={<StatusPill status={report.status} />}
      onPress={() => (onPress ?? openReport)(report)}
    >
      <BadgePills report={report} />
    </ListRow>
  );
}

export default memo(ReportRow);
