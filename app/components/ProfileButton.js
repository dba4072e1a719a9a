import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../hooks/useCurrentUser.js';
import Avatar from './Avatar.js';
import Touchable from './Touchable.js';

/** The signed-in user's avatar, which opens Settings. */
export default function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useCurrentUser();

  return (
    <Touchable aria-label={t('common.profile')} onPress={() => navigation.navigate('Settings')}>
      <Avatar name={name} />
    </Touchable>
  );
}
