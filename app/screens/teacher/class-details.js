import {
  classFieldsSchema,
  CONTENT_TYPES,
  listGrades,
  listSubjectsOfGrades,
  REJECTION_CODES,
  TEXT_LIMITS,
} from '@pathchitra/functions/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import CaptureSummary from '../../components/CaptureSummary.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Field from '../../components/Field.js';
import FormField from '../../components/FormField.js';
import OptionTiles from '../../components/OptionTiles.js';
import PickerField from '../../components/PickerField.js';
import Screen from '../../components/Screen.js';
import { useDraftForm } from '../../hooks/outbox/useDraftForm.js';
import { useSubmitDraft } from '../../hooks/outbox/useSubmitDraft.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { isSubjectOfGrade } from '../../utils/recent-classes.js';
import RecentClassChips from './components/RecentClassChips.js';

const DEFAULT_VALUES = { grade: '', subject: '', topic: '', contentType: '', note: '' };

const CONTENT_TYPE_ICONS = {
  slides: 'presentation',
  video: 'play-circle-outline',
  animation: 'animation-play-outline',
  other: 'dots-horizontal',
};

/** The form of a class report's draft. Every change is saved, so leaving it loses nothing. */
export default function ClassDetails({ navigation, route }) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { item, form } = useDraftForm({
    itemId,
    schema: classFieldsSchema,
    defaultValues: DEFAULT_VALUES,
  });
  const { submitFields, isSubmitting, error } = useSubmitDraft(itemId);
  const { control, formState, handleSubmit, setValue } = form;
  const [grade, subject] = useWatch({ control, name: ['grade', 'subject'] });
  if (!item) return null;

  const grades = listGrades(item.school.level);
  const subjects = listSubjectsOfGrades(grade ? [grade] : grades);
  const getFieldProps = (name) => ({ control, name, label: t(`capture.details.${name}`) });
  // On a small phone an invalid field can be scrolled out of view, so the footer names them too.
  const invalidLabels = Object.keys(formState.errors).map((name) => getFieldProps(name).label);

  function selectRecentClass(recentClass) {
    Object.entries(recentClass).forEach(([name, value]) =>
      setValue(name, value, { shouldValidate: true }),
    );
  }

  function clearInvalidSubject(nextGrade) {
    if (nextGrade && !isSubjectOfGrade(subject, nextGrade)) setValue('subject', '');
  }

  // The limits depend on the capture time, so neither waiting nor editing lets such a draft pass.
  const outboxLinkProps = {
    role: 'button',
    actionLabel: t('capture.details.deleteInOutbox'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Outbox' }),
  };

  const footer = (
    <>
      <ErrorNotice error={error} {...(REJECTION_CODES.includes(error?.code) && outboxLinkProps)} />
      {invalidLabels.length > 0 && (
        <Field error={t('capture.details.incomplete', { fields: invalidLabels.join(', ') })} />
      )}
      <Button
        icon="send"
        label={t('common.submit')}
        isLoading={isSubmitting}
        onPress={handleSubmit((fields) => submitFields(fields))}
      />
    </>
  );

  return (
    <Screen title={t('capture.details.title')} subtitle={t('capture.details.step')} footer={footer}>
      <CaptureSummary item={item} />
      <RecentClassChips
        draft={item}
        selectedClass={{ grade, subject }}
        onSelect={selectRecentClass}
      />
      <ButtonRow>
        <FormField
          {...getFieldProps('grade')}
          as={PickerField}
          options={grades.map((value) => ({ value, label: t(`capture.grade.${value}`) }))}
          onChange={clearInvalidSubject}
        />
        <FormField
          {...getFieldProps('subject')}
          as={PickerField}
          options={subjects.map((choice) => ({ value: choice.id, label: getName(choice) }))}
        />
      </ButtonRow>
      <FormField
        {...getFieldProps('topic')}
        maxLength={TEXT_LIMITS.topic}
        placeholder={t('capture.details.topicPlaceholder')}
        enterKeyHint="done"
      />
      <FormField
        {...getFieldProps('contentType')}
        as={OptionTiles}
        options={CONTENT_TYPES.map((value) => ({
          value,
          label: t(`reports.contentType.${value}`),
          icon: CONTENT_TYPE_ICONS[value],
        }))}
      />
      <FormField
        {...getFieldProps('note')}
        multiline
        maxLength={TEXT_LIMITS.note}
        placeholder={t('capture.details.notePlaceholder')}
      />
    </Screen>
  );
}
