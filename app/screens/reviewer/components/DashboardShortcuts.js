import ShortcutGrid from '../../../components/ShortcutGrid.js';

const SHORTCUTS = [
  { routeName: 'Ranking', icon: 'podium', labelKey: 'dashboard.ranking.shortcut' },
  { routeName: 'MonthlyReport', icon: 'file-chart-outline', labelKey: 'dashboard.report.title' },
  { routeName: 'FindSchool', icon: 'magnify', labelKey: 'dashboard.search.shortcut' },
];

/** Opens the reviewer's other screens, which start from the dashboard's `selection`. */
export default function DashboardShortcuts({ selection }) {
  return (
    <ShortcutGrid
      shortcuts={SHORTCUTS.map((shortcut) => ({ ...shortcut, params: { selection } }))}
    />
  );
}
