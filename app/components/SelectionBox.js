import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme.js';
import AppText from './AppText.js';
import FieldBox from './FieldBox.js';
import Icon from './Icon.js';

/** A FieldBox that shows the chosen value, or a placeholder. */
export default function SelectionBox({ text, placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <FieldBox aria-hidden {...props}>
      <AppText color={text ? 'text' : 'textHint'} style={styles.text}>
        {text || placeholder || t('common.choose')}
      </AppText>
      <Icon name="chevron-down" />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, marginVertical: SPACING.xs },
});
