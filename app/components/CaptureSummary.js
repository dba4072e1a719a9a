import { useOutboxNote } from '../hooks/outbox/useOutboxNote.js';
import { useFormatter } from '../hooks/useFormatter.js';
import AccuracyPill from './AccuracyPill.js';
import ListRow from './ListRow.js';
import OutboxPhoto from './OutboxPhoto.js';

/** A draft's photo, capture time and position, and the reason if it was rejected. */
export default function CaptureSummary({ item }) {
  const { formatCoordinates, formatDateTime } = useFormatter();
  const note = useOutboxNote(item);
  const { capturedAtMs, lat, accuracyM } = item.capture;

  return (
    <ListRow
      leading={<OutboxPhoto item={item} />}
      title={formatDateTime(capturedAtMs)}
      subtitle={lat === null ? null : formatCoordinates(item.capture)}
      trailing={<AccuracyPill accuracyM={accuracyM} />}
      note={item.status === 'draft' ? note : null}
      noteColor="danger"
    />
  );
}
