import { getSubject } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import Field from '../../../components/Field.js';
import { useOutbox } from '../../../hooks/outbox/useOutbox.js';
import { useLatestReports } from '../../../hooks/reports/useLatestReports.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { isSameClass, listRecentClasses } from '../../../utils/recent-classes.js';

/** The classes that the teacher reported last, queued ones included; nothing before the first. */
export default function RecentClassChips({ draft, selectedClass, onSelect }) {
  const { t } = useTranslation();
  const { formatDigits, getName } = useFormatter();
  const { items, sentItems } = useOutbox();
  const receivedReports = useLatestReports({ teacherId: useCurrentUser().id }).data ?? [];
  const submittedReports = [...items, ...sentItems]
    .filter((item) => item.status !== 'draft')
    .map((item) => ({ ...item.fields, ...item.capture }));
  const recentClasses = listRecentClasses([...submittedReports, ...receivedReports], {
    level: draft.school.level,
    capturedAtMs: draft.capture.capturedAtMs,
  });
  if (recentClasses.length === 0) return null;

  return (
    <Field label={t('capture.details.recentClasses')}>
      <ChipRow isScrollable>
        {recentClasses.map((recentClass) => (
          <Chip
            key={`${recentClass.grade}:${recentClass.subject}`}
            label={`${formatDigits(recentClass.grade)} · ${getName(getSubject(recentClass.subject))}`}
            isSelected={isSameClass(recentClass, selectedClass)}
            onPress={() => onSelect(recentClass)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
