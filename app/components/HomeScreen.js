import { getDateKeyStartMs, HOUR_MS } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../hooks/useCurrentUser.js';
import { useFormatter } from '../hooks/useFormatter.js';
import { useServices } from '../hooks/useServices.js';
import { useTodayKey } from '../hooks/useTodayKey.js';
import TabScreen from './TabScreen.js';

function getGreetingKey(hour) {
  if (hour < 12) return 'greeting.morning';
  return hour < 17 ? 'greeting.afternoon' : 'greeting.evening';
}

/** A TabScreen that greets the user by name. */
export default function HomeScreen(props) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { name } = useCurrentUser();
  const { formatLongDate } = useFormatter();
  const todayStartMs = getDateKeyStartMs(useTodayKey());

  return (
    <TabScreen
      showsAvatar
      eyebrow={t(getGreetingKey((clock.now() - todayStartMs) / HOUR_MS))}
      title={name}
      subtitle={formatLongDate(todayStartMs)}
      {...props}
    />
  );
}
