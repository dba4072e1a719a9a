import { isConnectionError } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import { SPACING } from '../../../constants/theme.js';
import { useSchoolCache } from '../../../hooks/schools/useSchoolCache.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** Says whether the officer's schools are saved for offline use, and since when. */
export default function CacheStatus() {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { refreshedAtMs, isRefreshing, error } = useSchoolCache();

  function getStatus() {
    const warning = { icon: 'cloud-alert-outline', color: 'danger' };
    if (error && !isConnectionError(error.code))
      return { ...warning, text: getErrorMessage(error) };
    if (refreshedAtMs !== null) {
      const text = t('officer.cache.refreshed', { age: formatAge(refreshedAtMs) });
      return { icon: 'cloud-check-outline', text };
    }
    if (isRefreshing)
      return { icon: 'cloud-download-outline', text: t('officer.cache.refreshing') };
    return { ...warning, text: t('officer.cache.incomplete') };
  }

  const { icon, text, color = 'textSecondary' } = getStatus();
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
