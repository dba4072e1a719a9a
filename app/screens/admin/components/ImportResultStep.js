import { countImportStatuses, needsWrite } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ListRow from '../../../components/ListRow.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import ImportEntryList from './ImportEntryList.js';
import ImportFrame from './ImportFrame.js';

/** Shows what the server did with each row, which can differ from the preview. */
export default function ImportResultStep({ importState, writtenEntries, onDone }) {
  const { t } = useTranslation();
  const { subject, options, preview } = importState;
  const entries = [...writtenEntries, ...preview.entries.filter((entry) => !needsWrite(entry))];
  const counts = countImportStatuses(entries);
  const message = t('imports.result.message', {
    newCount: counts.new,
    changedCount: counts.changed,
  });
  useAnnouncement(message);

  const header = (
    <ListRow
      icon="check-bold"
      tone="success"
      title={t('imports.result.title')}
      subtitle={message}
      note={subject === 'users' && counts.new > 0 && t('imports.result.usersHint')}
    />
  );

  return (
    <ImportFrame
      subject={subject}
      step="result"
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <ImportEntryList
        entries={entries}
        updatesExisting={options.updatesExisting}
        header={header}
      />
    </ImportFrame>
  );
}
