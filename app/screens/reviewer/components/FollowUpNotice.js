import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice.js';

/** States how many schools one of `FOLLOW_UP_LISTS` holds. `count` is undefined until it is known. */
export default function FollowUpNotice({ listName, count, onPress }) {
  const { t } = useTranslation();
  const title =
    count === undefined
      ? t('dashboard.followUp.title')
      : t(`dashboard.followUp.count.${listName}`, { count });
  if (count === 0) return <Notice tone="success" title={title} onPress={onPress} />;
  return (
    <Notice
      icon={listName === 'equipment' ? 'projector-off' : 'bell-off-outline'}
      title={title}
      onPress={onPress}
    />
  );
}
