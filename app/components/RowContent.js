import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import { useIsTextLarge } from '../hooks/useIsTextLarge.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconDisc from './IconDisc.js';

const MIN_TEXT_WIDTH = 150;

/** The inside of a row. `trailing` moves below the text where both do not fit side by side. */
export default function RowContent({
  leading,
  icon,
  tone,
  title,
  subtitle,
  note,
  noteColor = 'textSecondary',
  trailing,
  showsChevron,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.row, isTextLarge && styles.topAligned]}>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText variant="heading">{title}</AppText>
            {Boolean(subtitle) && (
              <AppText variant="small" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {Boolean(note) && (
          <AppText variant="small" color={noteColor}>
            {note}
          </AppText>
        )}
        {children}
      </View>
      {showsChevron && <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: ITEM_GAP },
  topAligned: { alignItems: 'flex-start' },
  body: { flex: 1, gap: SPACING.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
  chevron: { alignSelf: 'center' },
});
