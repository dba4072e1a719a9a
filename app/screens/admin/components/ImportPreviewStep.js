import { needsWrite } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import RowContent from '../../../components/RowContent.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import ImportEntryList from './ImportEntryList.js';
import ImportFrame from './ImportFrame.js';

/** Shows what the import will do to each row, before anything is written. */
export default function ImportPreviewStep({ importState, onReopenStep, onImport }) {
  const { t } = useTranslation();
  const { subject, file, options, preview, isLoading, error, changeOptions, clearFile } =
    importState;
  const { entries, rowCount, mergedRowCount, unmatchedAreas } = preview;
  const writeCount = entries.filter(needsWrite).length;
  const unresolvedAreaCount = unmatchedAreas.filter(({ targetName }) => !targetName).length;
  const editableSteps = [
    Object.keys(options.defaults).length > 0 && 'defaults',
    unmatchedAreas.length > 0 && 'areas',
  ].filter(Boolean);

  const fileCard = (
    <Card>
      <RowContent
        icon="file-table-outline"
        title={file.name}
        subtitle={t('imports.file.rowCount', { count: rowCount })}
        note={mergedRowCount > 0 && t('imports.preview.merged', { count: mergedRowCount })}
      />
      <ChipRow>
        <Chip
          icon="swap-horizontal"
          label={t('imports.preview.edit.file')}
          disabled={isLoading}
          onPress={clearFile}
        />
        {editableSteps.map((step) => (
          <Chip
            key={step}
            icon="pencil-outline"
            label={t(`imports.preview.edit.${step}`)}
            disabled={isLoading}
            onPress={() => onReopenStep(step)}
          />
        ))}
      </ChipRow>
    </Card>
  );

  const action =
    writeCount > 0
      ? {
          label: t('imports.preview.start', { count: writeCount }),
          icon: 'database-import-outline',
          onPress: onImport,
        }
      : { label: t('imports.file.chooseAnother'), variant: 'secondary', onPress: clearFile };

  return (
    <ImportFrame
      subject={subject}
      step="preview"
      isScrollable={false}
      footer={<Button {...action} isLoading={isLoading} />}
    >
      <ImportEntryList
        entries={entries}
        updatesExisting={options.updatesExisting}
        header={fileCard}
      >
        {entries.some(({ changes }) => changes.length > 0) && (
          <SegmentedControl
            label={t(`imports.preview.existing.${subject}`)}
            hint={options.updatesExisting && t('imports.preview.updateHint')}
            options={[
              { value: false, label: t('imports.preview.skip') },
              { value: true, label: t('imports.preview.update') },
            ]}
            value={options.updatesExisting}
            onChange={(updatesExisting) => !isLoading && changeOptions({ updatesExisting })}
          />
        )}
        <ErrorNotice error={error} />
        {unresolvedAreaCount > 0 && (
          <Notice
            title={t('imports.preview.unresolvedAreas', { count: unresolvedAreaCount })}
            onPress={() => onReopenStep('areas')}
          />
        )}
        {writeCount === 0 && <Notice tone="info" message={t('imports.preview.nothingToImport')} />}
      </ImportEntryList>
    </ImportFrame>
  );
}
