import { getSubject } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../useFormatter.js';

/** Returns a function from a report to its title, such as "Class 8 · Mathematics". */
export function useReportTitle() {
  const { t } = useTranslation();
  const { getName } = useFormatter();

  return function getReportTitle({ kind, grade, subject }) {
    if (kind !== 'class' || !grade || !subject) return t(`reports.kind.${kind}`);
    // A newer version of the app can report a subject that this one does not know.
    const subjectName = getName(getSubject(subject) ?? getSubject('other'));
    return `${t(`capture.grade.${grade}`)} · ${subjectName}`;
  };
}
