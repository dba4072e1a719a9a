import {
  createVisitFieldsSchema,
  EQUIPMENT_STATUSES,
  TEXT_LIMITS,
} from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import CaptureSummary from '../../components/CaptureSummary.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import OptionTiles from '../../components/OptionTiles.js';
import Screen from '../../components/Screen.js';
import { useDraftForm } from '../../hooks/outbox/useDraftForm.js';
import { useOutboxItem } from '../../hooks/outbox/useOutboxItem.js';
import { useSubmitDraft } from '../../hooks/outbox/useSubmitDraft.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import CountField from './components/CountField.js';
import FieldList from './components/FieldList.js';
import MissingDraft from './components/MissingDraft.js';

// Nothing is preselected, so that every answer is the officer's own observation.
const DEFAULT_VALUES = {
  activeMmcCount: '',
  equipmentStatus: null,
  classInProgress: null,
  note: '',
};

const EQUIPMENT_ICONS = {
  working: 'check-circle-outline',
  partly_working: 'progress-wrench',
  not_working: 'close-circle-outline',
};

/** The findings of a visit. With a class in progress it continues to the evaluation. */
export default function VisitReport({ route }) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useFormatter();
  const mmcCount = useOutboxItem(itemId)?.school.mmcCount ?? 0;
  const schema = createVisitFieldsSchema(mmcCount);
  const { item, form } = useDraftForm({ itemId, schema, defaultValues: DEFAULT_VALUES });
  const { submitFields, isSubmitting, error } = useSubmitDraft(itemId);
  const { control, handleSubmit, trigger } = form;
  const classInProgress = useWatch({ control, name: 'classInProgress' });
  const scrollRef = useRef(null);
  const fieldListRef = useRef(null);

  if (!item) return <MissingDraft title={t('reports.kind.visit')} />;

  // The scores are dropped only on submit, so that a mistaken tap on "No class" loses nothing.
  function completeStep(fields) {
    if (fields.classInProgress) navigation.navigate('Evaluation', { itemId });
    else submitFields({ ...fields, evaluation: null });
  }

  function showFirstError(errors) {
    fieldListRef.current.scrollToField(Object.keys(DEFAULT_VALUES).find((name) => errors[name]));
  }

  const equipmentOptions = EQUIPMENT_STATUSES.map((value) => ({
    value,
    label: t(`reports.equipment.${value}`),
    icon: EQUIPMENT_ICONS[value],
  }));
  const classOptions = [
    { value: true, label: t('common.yes'), icon: 'human-male-board' },
    { value: false, label: t('officer.visit.noClass'), icon: 'projector-screen-off-outline' },
  ];
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={classInProgress ? 'arrow-right' : 'send'}
        label={classInProgress ? t('officer.visit.continue') : t('common.submit')}
        isLoading={isSubmitting}
        onPress={() => handleSubmit(completeStep, showFirstError)()}
      />
    </>
  );

  return (
    <Screen
      title={t('reports.kind.visit')}
      subtitle={getName(item.school)}
      footer={footer}
      scrollRef={scrollRef}
    >
      <FieldList ref={fieldListRef} scrollRef={scrollRef}>
        <CaptureSummary item={item} />
        <FormField
          control={control}
          name="activeMmcCount"
          as={CountField}
          max={mmcCount}
          onChange={(text) => text && trigger('activeMmcCount')}
          label={t('officer.visit.activeCount', { mmcCount })}
          placeholder={t('officer.visit.countRange', { mmcCount })}
        />
        <FormField
          control={control}
          name="equipmentStatus"
          as={OptionTiles}
          label={t('officer.visit.equipment')}
          options={equipmentOptions}
        />
        <FormField
          control={control}
          name="classInProgress"
          as={OptionTiles}
          label={t('officer.visit.classInProgress')}
          options={classOptions}
        />
        {classInProgress === false && item.fields.evaluation && (
          <Notice message={t('officer.visit.scoresDropped')} />
        )}
        <FormField
          control={control}
          name="note"
          label={t('officer.visit.note')}
          placeholder={t('officer.visit.notePlaceholder')}
          maxLength={TEXT_LIMITS.note}
          multiline
        />
      </FieldList>
    </Screen>
  );
}
