import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '../hooks/outbox/useOutbox.js';
import { useFormatter } from '../hooks/useFormatter.js';
import StatTile from './StatTile.js';
import TileGrid from './TileGrid.js';

/** A home screen's two figures: `monthCount`, undefined while unknown, and the reports waiting. */
export default function ReportCountTiles({ monthLabel, monthCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { counts } = useOutbox();

  return (
    <TileGrid>
      <StatTile
        gradient="green"
        icon="check-circle-outline"
        label={monthLabel}
        value={monthCount === undefined ? '–' : formatNumber(monthCount)}
        onPress={() => navigation.navigate('Archive')}
      />
      <StatTile
        gradient="pink"
        icon="tray-arrow-up"
        label={t('capture.home.waiting')}
        value={formatNumber(counts.waiting)}
        caption={counts.needsAttention > 0 ? t('status.needsAttention') : null}
        onPress={() => navigation.navigate('Outbox')}
      />
    </TileGrid>
  );
}
