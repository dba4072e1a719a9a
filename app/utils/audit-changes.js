// The entry's action already says that an account was deactivated or a school closed.
const IMPLIED_FIELDS = ['active', 'isClosed'];

function createValueFormatters({ t, formatter, assignmentText }) {
  const { formatDigits, formatNumber, formatPhone } = formatter;
  const formatDegrees = (degrees) => formatDigits(degrees.toFixed(5));
  return {
    aliases: (aliases) => aliases.join(', '),
    areaId: assignmentText.formatArea,
    areaIds: assignmentText.formatAreas,
    districtId: assignmentText.formatArea,
    eiin: formatDigits,
    lat: formatDegrees,
    level: (level) => t(`level.${level}`),
    lng: formatDegrees,
    mmcCount: formatNumber,
    phone: formatPhone,
    role: (role) => t(`role.${role}`),
    school: assignmentText.formatSchool,
  };
}

/**
 * Formats an audit entry's changes, each as `{ label, from, to }`. For a new record, `from` is
 * null. `textContext` holds `t`, the `formatter` and the `assignmentText` functions.
 */
export function formatAuditChanges({ action, changes }, textContext) {
  const { t } = textContext;
  const valueFormatters = createValueFormatters(textContext);
  const isCreation = action === 'created';
  const hiddenFields = isCreation ? [...IMPLIED_FIELDS, 'name'] : IMPLIED_FIELDS;

  function formatValue(field, value) {
    const formatFieldValue = valueFormatters[field] ?? String;
    return (value !== null && formatFieldValue(value)) || t('admin.audit.noValue');
  }

  return changes
    .filter(({ field }) => !hiddenFields.includes(field))
    .map(({ field, from, to }) => ({
      label: t(`admin.field.${field}`),
      from: isCreation ? null : formatValue(field, from),
      to: formatValue(field, to),
    }));
}
