import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Notice from '../../../components/Notice.js';
import { ITEM_GAP, SPACING } from '../../../constants/theme.js';

/** The title of an outbox section, and what the user can do about its items. */
export default function OutboxSectionHeader({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {t(`outbox.sections.${name}`)}
      </AppText>
      {name === 'needsAttention' && (
        <Notice
          tone="danger"
          message={t('outbox.attentionMessage')}
          actionLabel={t('outbox.openHelp')}
          onPress={() => navigation.navigate('Help')}
        />
      )}
      {name === 'drafts' && (
        <AppText variant="small" color="textSecondary">
          {t('outbox.draftsHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: ITEM_GAP },
});
