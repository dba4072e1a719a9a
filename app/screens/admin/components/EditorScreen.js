import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import DiscardDialog from '../../../components/DiscardDialog.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Screen from '../../../components/Screen.js';

/** The frame of a form that `useRecordEditor` runs: its main action, error and discard question. */
export default function EditorScreen({ editor, title, subtitle, submitLabel, children }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={editor.error} />
      <Button
        icon="check"
        label={submitLabel ?? t('common.save')}
        isLoading={editor.isSaving}
        onPress={editor.submitForm}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      {children}
      <DiscardDialog guard={editor.guard} />
    </Screen>
  );
}
