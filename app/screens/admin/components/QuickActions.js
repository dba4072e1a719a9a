import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconDisc from '../../../components/IconDisc.js';
import { ITEM_GAP, SPACING } from '../../../constants/theme.js';

const ACTIONS = [
  { labelKey: 'admin.schools.add', icon: 'school-outline', routeName: 'SchoolForm' },
  { labelKey: 'admin.users.add', icon: 'account-plus-outline', routeName: 'NewUser' },
  { labelKey: 'admin.areas.title', icon: 'map-outline', routeName: 'Areas' },
  {
    labelKey: 'admin.home.importSchools',
    icon: 'file-upload-outline',
    routeName: 'Import',
    params: { subject: 'schools' },
  },
  {
    labelKey: 'admin.home.importUsers',
    icon: 'account-multiple-plus-outline',
    routeName: 'Import',
    params: { subject: 'users' },
  },
  { labelKey: 'admin.audit.title', icon: 'history', routeName: 'AuditLog' },
];

/** The grid of shortcuts on the admin's home. */
export default function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      {ACTIONS.map(({ labelKey, icon, routeName, params }) => (
        <Card
          key={labelKey}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(routeName, params)}
          style={styles.action}
        >
          <IconDisc icon={icon} size={44} />
          <AppText variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.5}>
            {t(labelKey)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: ITEM_GAP,
  },
});
