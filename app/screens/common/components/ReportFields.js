import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import { useReportTitle } from '../../../hooks/reports/useReportTitle.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import LabelledText from './LabelledText.js';

/** What the author entered, and when the report was captured and received. */
export default function ReportFields({ report }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDigits } = useFormatter();
  const getReportTitle = useReportTitle();
  const { activeMmcCount, schoolSnapshot } = report;
  const isClassReport = report.kind === 'class';

  const formRows = isClassReport
    ? [
        { label: t('review.field.class'), value: getReportTitle(report) },
        {
          label: t('review.field.contentType'),
          value: t(`reports.contentType.${report.contentType}`),
        },
        { label: t('role.teacher'), value: report.authorName },
      ]
    : [
        {
          label: t('review.field.equipment'),
          value: t(`reports.equipment.${report.equipmentStatus}`),
        },
        {
          label: t('review.field.classInProgress'),
          value: report.classInProgress ? t('common.yes') : t('common.no'),
        },
        { label: t('role.officer'), value: report.authorName },
      ];
  const rows = [
    ...formRows,
    { label: t('review.field.eiin'), value: formatDigits(schoolSnapshot.eiin) },
    { label: t('review.field.captured'), value: formatDateTime(report.capturedAtMs) },
    { label: t('review.field.received'), value: formatDateTime(report.receivedAtMs) },
  ];

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {isClassReport
          ? report.topic
          : t('review.field.activeClassrooms', { activeMmcCount, count: schoolSnapshot.mmcCount })}
      </AppText>
      <DetailRows rows={rows} />
      <LabelledText label={t('review.field.note')} text={report.note} />
    </Card>
  );
}
