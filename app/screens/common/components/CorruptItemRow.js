import { useTranslation } from 'react-i18next';

import PhotoFrame from '../../../components/PhotoFrame.js';
import RowContent from '../../../components/RowContent.js';
import DeletableCard from './DeletableCard.js';

/** A stored outbox record that cannot be parsed. It is kept until its owner deletes it. */
export default function CorruptItemRow({ onDelete }) {
  const { t } = useTranslation();

  return (
    <DeletableCard onDelete={onDelete}>
      <RowContent
        leading={<PhotoFrame hasError />}
        title={t('outbox.corruptTitle')}
        note={t('outbox.corruptMessage')}
        noteColor="danger"
      />
    </DeletableCard>
  );
}
