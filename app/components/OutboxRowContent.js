import { useTranslation } from 'react-i18next';

import { useOutboxNote } from '../hooks/outbox/useOutboxNote.js';
import { useReportTitle } from '../hooks/reports/useReportTitle.js';
import { useFormatter } from '../hooks/useFormatter.js';
import OutboxPhoto from './OutboxPhoto.js';
import RowContent from './RowContent.js';
import StatusPill from './StatusPill.js';

/** An outbox item's thumbnail, title, time, state and reason. Other props are RowContent's. */
export default function OutboxRowContent({ item, ...contentProps }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime, getName } = useFormatter();
  const getReportTitle = useReportTitle();
  const note = useOutboxNote(item);
  const { kind, status, needsAttention, school, capture, fields } = item;

  function getTitle() {
    if (kind === 'visit') return getName(school);
    return fields.grade && fields.subject
      ? getReportTitle({ kind, ...fields })
      : t('outbox.detailsMissing');
  }

  return (
    <RowContent
      leading={<OutboxPhoto item={item} />}
      title={getTitle()}
      subtitle={formatRelativeDateTime(capture.capturedAtMs)}
      note={note}
      noteColor={needsAttention || status === 'draft' ? 'danger' : 'textSecondary'}
      trailing={
        <StatusPill status={needsAttention && status === 'queued' ? 'needsAttention' : status} />
      }
      {...contentProps}
    />
  );
}
