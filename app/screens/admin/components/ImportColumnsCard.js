import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Field from '../../../components/Field.js';
import PillRow from '../../../components/PillRow.js';

const COLUMNS = {
  schools: {
    requiredColumns: ['eiin', 'name', 'district', 'upazila'],
    optionalColumns: ['nameBn', 'type', 'level', 'mmcCount', 'lat', 'lng'],
  },
  users: {
    requiredColumns: ['name', 'phone'],
    optionalColumns: ['eiin', 'role', 'username', 'division', 'district', 'upazila'],
  },
};

/** The columns of a list. Each label is also a header that the import accepts. */
export default function ImportColumnsCard({ subject }) {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries(COLUMNS[subject]).map(([group, columns]) => (
        <Field key={group} label={t(`imports.file.${group}`)}>
          <PillRow
            pills={columns.map((column) => ({
              tone: group === 'requiredColumns' ? 'brand' : 'neutral',
              label: t(`imports.column.${column}`),
            }))}
          />
        </Field>
      ))}
      <AppText variant="small" color="textSecondary">
        {t(`imports.file.hint.${subject}`)}
      </AppText>
    </Card>
  );
}
