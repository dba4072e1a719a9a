import { countImportStatuses } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../components/ChipGroup.js';
import QueryList from '../../../components/QueryList.js';
import StatTile from '../../../components/StatTile.js';
import TileGrid from '../../../components/TileGrid.js';
import { IMPORT_STATUS_STYLES } from '../../../constants/import-statuses.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import ImportEntryRow from './ImportEntryRow.js';

// The rows that most need the admin's attention come first.
const FILTER_ORDER = ['rejected', 'changed', 'skipped', 'new', 'unchanged'];

/** The counts of an import and its rows by status. `children` are rendered between the two. */
export default function ImportEntryList({ entries, updatesExisting, header, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedStatus, setSelectedStatus] = useState(null);
  const counts = countImportStatuses(entries);
  const presentStatuses = FILTER_ORDER.filter((status) => counts[status] > 0);
  const shownStatus = presentStatuses.includes(selectedStatus)
    ? selectedStatus
    : presentStatuses[0];
  const tileStatuses = ['new', updatesExisting ? 'changed' : 'skipped', 'unchanged', 'rejected'];
  const getLabel = (status) => t(`imports.status.${status}`);

  const listHeader = (
    <>
      {header}
      <TileGrid>
        {tileStatuses.map((status) => (
          <StatTile
            key={status}
            {...IMPORT_STATUS_STYLES[status]}
            label={getLabel(status)}
            value={formatNumber(counts[status])}
          />
        ))}
      </TileGrid>
      {children}
      <ChipGroup
        options={presentStatuses.map((status) => ({ value: status, label: getLabel(status) }))}
        value={shownStatus}
        onChange={setSelectedStatus}
      />
    </>
  );

  return (
    <QueryList
      query={{ data: entries.filter(({ status }) => status === shownStatus) }}
      header={listHeader}
      keyExtractor={({ sheetName, rowNumber }) => `${sheetName}/${rowNumber}`}
      renderItem={({ item }) => <ImportEntryRow entry={item} />}
    />
  );
}
