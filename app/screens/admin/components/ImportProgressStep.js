import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import EmptyState from '../../../components/EmptyState.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import ProgressBar from '../../../components/ProgressBar.js';
import { SPACING } from '../../../constants/theme.js';
import ImportFrame from './ImportFrame.js';

/** Counts the rows that the server has confirmed, and offers to continue after a failure. */
export default function ImportProgressStep({ subject, progress, onResume }) {
  const { t } = useTranslation();
  const { writtenEntries, totalCount, error } = progress;
  const countText = t('imports.progress.count', { doneCount: writtenEntries.length, totalCount });
  const footer = error && (
    <Button label={t('imports.progress.resume')} icon="refresh" onPress={onResume} />
  );

  return (
    <ImportFrame subject={subject} step={error ? 'interrupted' : 'progress'} footer={footer}>
      <EmptyState
        drawing={error ? 'error' : 'spreadsheet'}
        title={t(error ? 'imports.progress.interrupted' : 'imports.progress.title')}
        message={t(error ? 'imports.progress.interruptedMessage' : 'imports.progress.message')}
      >
        <View style={styles.details}>
          <Card>
            <AppText variant="heading" align="center">
              {countText}
            </AppText>
            <ProgressBar label={countText} fraction={writtenEntries.length / totalCount} />
          </Card>
          <ErrorNotice error={error} />
        </View>
      </EmptyState>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.sm },
});
