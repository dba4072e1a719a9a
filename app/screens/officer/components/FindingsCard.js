import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import Notice from '../../../components/Notice.js';
import RowContent from '../../../components/RowContent.js';
import StatusPill from '../../../components/StatusPill.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

const TEXT_FIELDS = [
  { name: 'suggestions', tone: 'warning', icon: 'lightbulb-on-outline' },
  { name: 'strengths', tone: 'success', icon: 'thumb-up-outline' },
  { name: 'note', tone: 'neutral', icon: 'note-text-outline' },
];

/** What one visit found and advised. `status` is that of a visit from this phone's outbox. */
export default function FindingsCard({ findings, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatNumber } = useFormatter();
  const { visitId, average } = findings;

  const evaluationText =
    average === null
      ? t('officer.findings.noClass')
      : t('officer.findings.averageValue', { average: formatNumber(average, 1) });
  const rows = [
    { label: t('officer.findings.activeCount'), value: formatNumber(findings.activeMmcCount) },
    {
      label: t('officer.findings.equipment'),
      value: t(`reports.equipment.${findings.equipmentStatus}`),
    },
    { label: t('officer.findings.average'), value: evaluationText },
  ];

  return (
    <Card>
      <RowContent
        icon="account-tie-outline"
        title={findings.officerName}
        subtitle={formatDateTime(findings.capturedAtMs)}
        trailing={status && <StatusPill status={status} />}
      />
      <DetailRows rows={rows} />
      {TEXT_FIELDS.filter(({ name }) => findings[name]).map(({ name, tone, icon }) => (
        <Notice
          key={name}
          tone={tone}
          icon={icon}
          title={t(`officer.findings.${name}`)}
          message={findings[name]}
        />
      ))}
      {visitId && (
        <Button
          variant="text"
          size="small"
          icon="file-document-outline"
          label={t('officer.findings.openReport')}
          onPress={() => navigation.navigate('ReportDetail', { kind: 'visit', reportId: visitId })}
        />
      )}
    </Card>
  );
}
