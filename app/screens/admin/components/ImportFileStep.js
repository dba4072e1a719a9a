import { IMPORT_LIMITS } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import ListRow from '../../../components/ListRow.js';
import Skeleton from '../../../components/Skeleton.js';
import ImportColumnsCard from './ImportColumnsCard.js';
import ImportFrame from './ImportFrame.js';

/** Explains what a list needs, picks the file, and shows why one cannot be read. */
export default function ImportFileStep({ importState }) {
  const { t } = useTranslation();
  const { subject, file, isLoading, error, pickFile, changeOptions } = importState;
  // Sending a faulty file again cannot help.
  const canRetry = file && error && !String(error.code).startsWith('import_');

  const footer = (
    <Button
      label={t(file ? 'imports.file.chooseAnother' : 'imports.file.choose')}
      icon="folder-open-outline"
      disabled={isLoading}
      onPress={pickFile}
    />
  );

  return (
    <ImportFrame subject={subject} step="file" footer={footer}>
      {file && (
        <ListRow
          icon="file-table-outline"
          title={file.name}
          subtitle={isLoading && t('imports.file.checking')}
        />
      )}
      {!file && !error && (
        <EmptyState
          drawing="spreadsheet"
          title={t(`imports.file.title.${subject}`)}
          message={t('imports.file.message', { maxRowCount: IMPORT_LIMITS.app.maxRowCount })}
        />
      )}
      <ErrorNotice error={error} />
      {canRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => changeOptions({})}
        />
      )}
      {isLoading ? <Skeleton variant="tiles" /> : <ImportColumnsCard subject={subject} />}
    </ImportFrame>
  );
}
