import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from './TextField.js';

/** A TextField whose text is hidden until the user asks to see it. */
export default function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      action={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: isVisible ? t('common.hidePassword') : t('common.showPassword'),
        onPress: () => setIsVisible(!isVisible),
      }}
      {...props}
    />
  );
}
