import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import IconDisc from './IconDisc.js';

/** Cards in three columns. Each of `shortcuts` is `{ labelKey, icon, routeName, params }`. */
export default function ShortcutGrid({ shortcuts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      {shortcuts.map(({ labelKey, icon, routeName, params }) => (
        <Card
          key={labelKey}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(routeName, params)}
          style={styles.shortcut}
        >
          <IconDisc icon={icon} />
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
  shortcut: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: ITEM_GAP,
  },
});
