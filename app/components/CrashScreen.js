import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useScrollProps } from '../hooks/useScrollProps.js';
import { useTheme } from '../hooks/useTheme.js';
import EmptyState from './EmptyState.js';

/** What ErrorBoundary shows. */
export default function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollProps = useScrollProps();

  return (
    <ScrollView style={{ backgroundColor: colors.page }} {...scrollProps}>
      <EmptyState
        drawing="error"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        actionIcon="home-outline"
        onAction={onRestart}
      />
    </ScrollView>
  );
}
