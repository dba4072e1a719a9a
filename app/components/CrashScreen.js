import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useScrollProps } from '../hooks/useScrollProps.js';
import { useTheme } from '../hooks/useTheme.js';
import EmptyState from './EmptyState.js';

/** What ErrorBoundary shows. */
export default function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const scrollProps = useScrollProps();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView {...scrollProps}>
        <EmptyState
          drawing="error"
          title={t('crash.title')}
          message={t('crash.message')}
          actionLabel={t('crash.action')}
          actionIcon="home-outline"
          onAction={onRestart}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
