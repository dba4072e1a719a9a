import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import StatTile from '../../../components/StatTile.js';
import TileGrid from '../../../components/TileGrid.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

const TILES = [
  { countName: 'schoolCount', gradient: 'violet', icon: 'school-outline', routeName: 'Schools' },
  { countName: 'mmcCount', gradient: 'blue', icon: 'projector-screen-outline', routeName: 'Areas' },
  { countName: 'teacherCount', gradient: 'green', icon: 'human-male-board', routeName: 'Users' },
  { countName: 'officialCount', gradient: 'pink', icon: 'account-tie-outline', routeName: 'Users' },
];

/** The country's totals on the admin's home. */
export default function OverviewTiles({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();

  return (
    <TileGrid>
      {TILES.map(({ countName, routeName, ...tile }) => (
        <StatTile
          key={countName}
          {...tile}
          value={formatNumber(overview[countName])}
          label={t(`admin.home.${countName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </TileGrid>
  );
}
