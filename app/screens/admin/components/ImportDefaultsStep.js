import { zodResolver } from '@hookform/resolvers/zod';
import { SCHOOL_LEVELS, schoolFieldsSchema, z } from '@pathchitra/functions/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import ChipGroup from '../../../components/ChipGroup.js';
import FormField from '../../../components/FormField.js';
import Notice from '../../../components/Notice.js';
import RowContent from '../../../components/RowContent.js';
import ImportFrame from './ImportFrame.js';
import ImportQuestionFooter from './ImportQuestionFooter.js';

const FIELD_ICONS = { mmcCount: 'presentation', level: 'school-outline' };

/** Asks once for each value that some of the new schools lack. */
export default function ImportDefaultsStep({ importState, onAnswer }) {
  const { t } = useTranslation();
  const { defaultedCounts } = importState.preview;
  const fields = Object.keys(FIELD_ICONS).filter((field) => defaultedCounts[field] > 0);
  const shape = Object.fromEntries(fields.map((field) => [field, schoolFieldsSchema.shape[field]]));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object(shape)),
    defaultValues: importState.options.defaults,
  });
  const submitDefaults = handleSubmit((defaults) => onAnswer({ defaults }));

  const levelOptions = SCHOOL_LEVELS.map((level) => ({ value: level, label: t(`level.${level}`) }));
  const fieldProps = {
    mmcCount: { inputMode: 'numeric', enterKeyHint: 'done' },
    level: { as: ChipGroup, options: levelOptions },
  };

  return (
    <ImportFrame
      subject={importState.subject}
      step="defaults"
      footer={<ImportQuestionFooter importState={importState} onContinue={submitDefaults} />}
    >
      {fields.map((field) => (
        <Card key={field}>
          <RowContent
            icon={FIELD_ICONS[field]}
            title={t(`imports.defaults.${field}`, { count: defaultedCounts[field] })}
          />
          <FormField
            control={control}
            name={field}
            label={t(`imports.column.${field}`)}
            {...fieldProps[field]}
          />
        </Card>
      ))}
      <Notice tone="info" message={t('imports.defaults.message')} />
    </ImportFrame>
  );
}
