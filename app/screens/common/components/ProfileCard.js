import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Avatar from '../../../components/Avatar.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import Pill from '../../../components/Pill.js';
import { ITEM_GAP, RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTheme } from '../../../hooks/useTheme.js';
import AssignmentSummary from './AssignmentSummary.js';

/** Who is signed in: name, role, assignment and sign-in identifiers. */
export default function ProfileCard({ user }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPhone } = useFormatter();
  const identifierRows = [
    { label: t('accounts.code.phone'), value: user.phone && formatPhone(user.phone) },
    { label: t('accounts.settings.username'), value: user.username },
  ];

  return (
    <Card isRaised>
      <View style={styles.identity}>
        <Avatar name={user.name} size={64} />
        <View style={styles.name}>
          <AppText variant="section">{user.name}</AppText>
          <Pill tone="brand" label={t(`role.${user.role}`)} />
        </View>
      </View>
      <AssignmentSummary user={user} />
      <View style={[styles.identifiers, { backgroundColor: colors.muted }]}>
        <DetailRows rows={identifierRows.filter(({ value }) => value)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1, gap: SPACING.xs },
  identifiers: { padding: ITEM_GAP, borderRadius: RADIUS.sm },
});
