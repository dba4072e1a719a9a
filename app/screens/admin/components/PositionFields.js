import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import FormField from '../../../components/FormField.js';
import Section from '../../../components/Section.js';

const COORDINATE_PAIR_PATTERN = /^\s*\(?([\d.০-৯]+)\s*[,\s]\s*([\d০-৯]+\.[\d০-৯]+)\)?\s*$/;

/** A school's latitude and longitude. A pair that is pasted from a map app fills both. */
export default function PositionFields({ form }) {
  const { t } = useTranslation();

  function splitPastedPair(text) {
    const [, lat, lng] = COORDINATE_PAIR_PATTERN.exec(text) ?? [];
    if (!lat) return;
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
    form.trigger(['lat', 'lng']);
  }

  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`admin.field.${name}`),
    inputMode: 'decimal',
    onChange: splitPastedPair,
  });

  return (
    <Section title={t('common.optional', { label: t('admin.field.position') })}>
      <AppText variant="small" color="textSecondary">
        {t('admin.schools.positionHint')}
      </AppText>
      <FormField
        {...getFieldProps('lat')}
        icon="latitude"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('lng')}
      />
      <FormField {...getFieldProps('lng')} icon="longitude" enterKeyHint="done" />
    </Section>
  );
}
