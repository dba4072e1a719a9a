import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import { IMPORT_STATUS_STYLES } from '../../../constants/import-statuses.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { describeCause, describeChange, describeRowPosition } from '../../../utils/import-text.js';

/** One row of a list, with the cause of its rejection or its differences from the stored record. */
export default function ImportEntryRow({ entry }) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const { status, cells, cause, changes } = entry;
  const { icon, tone } = IMPORT_STATUS_STYLES[status];
  const identifier = formatDigits(cells.phone ?? cells.eiin ?? '');
  const [title, ...details] = [
    cells.name ?? cells.nameBn,
    describeRowPosition(t, entry),
    identifier,
    cells.upazila,
  ].filter(Boolean);
  const changeLines = changes.map((change) => describeChange(t, change));

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={details.join(' · ')}
      note={cause ? describeCause(t, cause) : changeLines.join('\n')}
      noteColor={cause ? 'danger' : 'text'}
    />
  );
}
