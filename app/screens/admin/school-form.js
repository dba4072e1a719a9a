import {
  NAME_LIMITS,
  pickChangedFields,
  SCHOOL_LEVELS,
  schoolSchema,
} from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import FormField from '../../components/FormField.js';
import OptionTiles from '../../components/OptionTiles.js';
import { useRecordEditor } from '../../hooks/admin/useRecordEditor.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useCreateSchoolMutation, useUpdateSchoolMutation } from '../../store/admin-api.js';
import EditorScreen from './components/EditorScreen.js';
import NameFields from './components/NameFields.js';
import PositionFields from './components/PositionFields.js';
import UpazilaField from './components/UpazilaField.js';

function getDefaultValues(school, formatDigits) {
  const toText = (value) => formatDigits(String(value ?? ''));
  return {
    eiin: toText(school.eiin),
    name: school.name ?? '',
    nameBn: school.nameBn ?? '',
    level: school.level ?? null,
    areaId: school.areaId ?? null,
    mmcCount: toText(school.mmcCount ?? 1),
    lat: toText(school.lat),
    lng: toText(school.lng),
  };
}

/** Edits the route's `school`, or registers a new one, optionally in the upazila `areaId`. */
export default function SchoolFormScreen({ navigation, route }) {
  const { school, areaId } = route.params ?? {};
  const { t } = useTranslation();
  const { formatDigits, getName } = useFormatter();
  const [createSchool] = useCreateSchoolMutation();
  const [updateSchool] = useUpdateSchoolMutation();
  const saveChanges = (values) =>
    updateSchool({ schoolId: school.id, ...pickChangedFields(school, values) });
  const openNewSchool = ({ schoolId }) => navigation.replace('SchoolRecord', { schoolId });

  const editor = useRecordEditor({
    schema: schoolSchema,
    defaultValues: getDefaultValues(school ?? { areaId }, formatDigits),
    saveValues: school ? saveChanges : createSchool,
    successMessage: t('admin.schools.saved'),
    onSaved: school ? undefined : openNewSchool,
  });
  const { control, setFocus } = editor.form;

  return (
    <EditorScreen
      editor={editor}
      title={t(school ? 'admin.schools.edit' : 'admin.schools.add')}
      subtitle={school && getName(school)}
    >
      <FormField
        control={control}
        name="eiin"
        label={t('admin.field.eiin')}
        hint={t('admin.schools.eiinHint')}
        errorValues={editor.errorValues}
        icon="pound"
        inputMode="numeric"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <NameFields editor={editor} maxLength={NAME_LIMITS.school} />
      <FormField
        control={control}
        name="level"
        as={OptionTiles}
        columnCount={2}
        label={t('admin.field.level')}
        options={SCHOOL_LEVELS.map((value) => ({ value, label: t(`level.${value}`) }))}
      />
      <FormField
        control={control}
        name="areaId"
        as={UpazilaField}
        label={t('admin.field.areaId')}
      />
      <FormField
        control={control}
        name="mmcCount"
        label={t('admin.field.mmcCount')}
        icon="projector-screen-outline"
        inputMode="numeric"
        enterKeyHint="done"
      />
      <PositionFields form={editor.form} />
    </EditorScreen>
  );
}
