import {
  createVisitFieldsSchema,
  EVALUATION_CRITERIA,
  evaluationFieldsSchema,
  TEXT_LIMITS,
} from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FormField from '../../components/FormField.js';
import Screen from '../../components/Screen.js';
import { useDraftForm } from '../../hooks/outbox/useDraftForm.js';
import { useSubmitDraft } from '../../hooks/outbox/useSubmitDraft.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import EvaluationProgress from './components/EvaluationProgress.js';
import MissingDraft from './components/MissingDraft.js';
import ScoreFields from './components/ScoreFields.js';

const TEXT_FIELD_NAMES = ['strengths', 'suggestions', 'comment'];

const DEFAULT_VALUES = {
  scores: Object.fromEntries(EVALUATION_CRITERIA.map((criterion) => [criterion, null])),
  strengths: '',
  suggestions: '',
  comment: '',
};

/** The evaluation of the class that a visit observed. It submits the whole visit. */
export default function Evaluation({ route }) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useFormatter();
  const { submitFields, isSubmitting, error } = useSubmitDraft(itemId);
  const { item, form } = useDraftForm({
    itemId,
    schema: evaluationFieldsSchema,
    defaultValues: DEFAULT_VALUES,
    fieldName: 'evaluation',
  });
  const { control, getValues, handleSubmit } = form;
  const scrollRef = useRef(null);
  const fieldListRef = useRef(null);

  if (!item) return <MissingDraft title={t('officer.evaluation.title')} />;

  function showFirstMissingScore() {
    const criterion = EVALUATION_CRITERIA.find((name) => !getValues(`scores.${name}`));
    Keyboard.dismiss();
    fieldListRef.current.scrollToField(`scores.${criterion}`);
  }

  // The draft holds the previous step as it was typed, so it is parsed here.
  function submitVisit(evaluation) {
    const { success, data } = createVisitFieldsSchema(item.school.mmcCount).safeParse(item.fields);
    if (success) submitFields({ ...data, evaluation });
    else navigation.popTo('VisitReport', { itemId });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <EvaluationProgress control={control} onShowMissingScore={showFirstMissingScore}>
        <Button
          label={t('common.submit')}
          isLoading={isSubmitting}
          onPress={() => handleSubmit(submitVisit, showFirstMissingScore)()}
        />
      </EvaluationProgress>
    </>
  );

  return (
    <Screen
      title={t('officer.evaluation.title')}
      subtitle={getName(item.school)}
      footer={footer}
      scrollRef={scrollRef}
    >
      <ScoreFields ref={fieldListRef} scrollRef={scrollRef} control={control} />
      {TEXT_FIELD_NAMES.map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`officer.evaluation.${name}`)}
          placeholder={t(`officer.evaluation.${name}Placeholder`)}
          maxLength={TEXT_LIMITS.evaluationText}
          multiline
        />
      ))}
    </Screen>
  );
}
