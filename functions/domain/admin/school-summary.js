/** Returns what names a school beside a user or in the audit log, or null for no school. */
export function summarizeSchool(school) {
  return school && { id: school.id, eiin: school.eiin, name: school.name, nameBn: school.nameBn };
}
