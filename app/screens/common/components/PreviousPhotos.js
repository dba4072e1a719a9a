import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import QueryView from '../../../components/QueryView.js';
import ReportPhoto from '../../../components/ReportPhoto.js';
import Section from '../../../components/Section.js';
import Skeleton from '../../../components/Skeleton.js';
import Touchable from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/theme.js';
import { useSavedQuery } from '../../../hooks/queries/useSavedQuery.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { useListPreviousReportsQuery } from '../../../store/review-api.js';

/** This report's photo, with the teacher's earlier photos scrolling beside it. */
export default function PreviousPhotos({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatRelativeDateTime } = useFormatter();
  const ownAreaIds = useCurrentUser().areaIds;
  const filter = { ownAreaIds, teacherId: report.teacherId, toMs: report.capturedAtMs };
  const query = useSavedQuery(null, useListPreviousReportsQuery(filter));

  function renderPhoto({ id, photoKey, capturedAtMs }) {
    const isCurrent = id === report.id;
    const highlightStyle = isCurrent && { borderWidth: 3, borderColor: colors.brand };
    return (
      <Touchable
        key={id}
        onPress={() => navigation.navigate('PhotoViewer', { photoKey, capturedAtMs })}
        style={styles.item}
      >
        <ReportPhoto photoKey={photoKey} style={[styles.photo, highlightStyle]} />
        <AppText variant="caption" weight={isCurrent ? 'bold' : 'regular'}>
          {isCurrent ? t('review.previous.current') : formatRelativeDateTime(capturedAtMs)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Section title={t('review.previous.title')}>
      <QueryView query={query} skeleton={<Skeleton variant="block" height={116} />}>
        {(previousReports) =>
          previousReports.length === 0 ? (
            <AppText color="textSecondary">{t('review.previous.none')}</AppText>
          ) : (
            <View style={styles.row}>
              {renderPhoto(report)}
              <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.row}
              >
                {previousReports.map(renderPhoto)}
              </ScrollView>
            </View>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  item: { width: 128, gap: SPACING.xs },
  photo: { width: 128, height: 96 },
});
