import { AREA_ROLES, MAX_AREA_COUNT, ROLES } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../../../components/FormField.js';
import Notice from '../../../components/Notice.js';
import OptionTiles from '../../../components/OptionTiles.js';
import AreasField from './AreasField.js';
import SchoolField from './SchoolField.js';

const ROLE_ICONS = {
  teacher: 'human-male-board',
  officer: 'clipboard-check-outline',
  reviewer: 'chart-box-outline',
  admin: 'shield-account-outline',
};

/** The role, and the school or areas that it needs. `initialSchool` names the first `schoolId`. */
export default function AssignmentFields({ control, initialSchool }) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  const [school, setSchool] = useState(initialSchool);

  return (
    <>
      <FormField
        control={control}
        name="role"
        as={OptionTiles}
        columnCount={2}
        label={t('admin.field.role')}
        options={ROLES.map((value) => ({
          value,
          icon: ROLE_ICONS[value],
          label: t(`role.${value}`),
        }))}
      />
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t(`admin.users.roleHint.${role}`)}
      />
      {role === 'teacher' && (
        <FormField
          control={control}
          name="schoolId"
          as={SchoolField}
          label={t('admin.field.school')}
          school={school}
          onSelect={setSchool}
        />
      )}
      {AREA_ROLES.includes(role) && (
        <FormField
          control={control}
          name="areaIds"
          as={AreasField}
          label={t('admin.field.areaIds')}
          errorValues={{ max: MAX_AREA_COUNT }}
        />
      )}
    </>
  );
}
