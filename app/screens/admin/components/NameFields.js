import { useTranslation } from 'react-i18next';

import FormField from '../../../components/FormField.js';

/** The English and Bangla names of a school or an upazila. */
export default function NameFields({ editor, maxLength }) {
  const { t } = useTranslation();
  const { control, setFocus } = editor.form;
  const sharedProps = { control, maxLength, autoComplete: 'off', autoCorrect: false };

  return (
    <>
      <FormField
        {...sharedProps}
        name="name"
        label={t('admin.field.nameEn')}
        errorValues={editor.errorValues}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('nameBn')}
      />
      <FormField
        {...sharedProps}
        name="nameBn"
        label={t('common.optional', { label: t('admin.field.nameBn') })}
        enterKeyHint="done"
      />
    </>
  );
}
