import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import FadeIn from '../../../components/FadeIn.js';
import IconDisc from '../../../components/IconDisc.js';
import { SPACING } from '../../../constants/theme.js';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen.js';

/** What a sign-in step asks for. With the keyboard open only the message stays, so the field fits. */
export default function StepIntro({ icon, title, message }) {
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <FadeIn style={styles.intro}>
      {!isKeyboardOpen && (
        <>
          <IconDisc icon={icon} size={72} />
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
        </>
      )}
      <AppText variant={isKeyboardOpen ? 'small' : 'body'} color="textSecondary" align="center">
        {message}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
