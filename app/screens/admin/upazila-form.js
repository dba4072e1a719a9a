import { areaNamesSchema, NAME_LIMITS } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice.js';
import { useAssignmentText } from '../../hooks/admin/useAssignmentText.js';
import { useRecordEditor } from '../../hooks/admin/useRecordEditor.js';
import { useCreateUpazilaMutation, useRenameUpazilaMutation } from '../../store/admin-api.js';
import EditorScreen from './components/EditorScreen.js';
import NameFields from './components/NameFields.js';

/** Renames the route's `upazila`, or adds one to the district `districtId`. */
export default function UpazilaFormScreen({ route }) {
  const { upazila, districtId = upazila.parentId } = route.params;
  const { t } = useTranslation();
  const { formatArea } = useAssignmentText();
  const [createUpazila] = useCreateUpazilaMutation();
  const [renameUpazila] = useRenameUpazilaMutation();

  const editor = useRecordEditor({
    schema: areaNamesSchema,
    defaultValues: { name: upazila?.name ?? '', nameBn: upazila?.nameBn ?? '' },
    saveValues: (names) =>
      upazila
        ? renameUpazila({ areaId: upazila.id, ...names })
        : createUpazila({ districtId, ...names }),
    successMessage: t('admin.areas.saved'),
  });

  return (
    <EditorScreen
      editor={editor}
      title={t(upazila ? 'admin.areas.rename' : 'admin.areas.add')}
      subtitle={formatArea(districtId)}
    >
      <NameFields editor={editor} maxLength={NAME_LIMITS.area} />
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t(upazila ? 'admin.areas.renameHint' : 'admin.areas.thanaHint')}
      />
    </EditorScreen>
  );
}
