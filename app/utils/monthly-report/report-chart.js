import { LIGHT_COLORS as colors } from '../../constants/colors.js';
import { isSchoolDay } from '../dashboard/periods.js';
import { findPeakDay } from '../dashboard/trend.js';
import { html } from './markup.js';

const WIDTH = 515;
const HEIGHT = 120;
const BASELINE_Y = 106;
const MAX_BAR_HEIGHT = 94;

/** Returns the month's trend as an SVG bar chart with each day's count. Weekends are shaded. */
export function renderTrendChart(trend, { formatDigits }) {
  const peakCount = findPeakDay(trend).activeMmc;
  const columnWidth = WIDTH / trend.length;
  const countFontSize = peakCount < 10_000 ? 6.5 : 5;

  function renderDay({ dateKey, activeMmc }, index) {
    const barHeight = (MAX_BAR_HEIGHT * (activeMmc ?? 0)) / Math.max(1, peakCount);
    const barY = BASELINE_Y - barHeight;
    const center = columnWidth / 2;
    return html`<g transform="translate(${index * columnWidth})">
      <rect
        width="${columnWidth}"
        height="${HEIGHT}"
        fill="${isSchoolDay(dateKey) ? 'none' : colors.track}"
      />
      <rect
        x="2"
        y="${barY}"
        width="${columnWidth - 4}"
        height="${barHeight}"
        rx="2"
        fill="${colors.chartHighlight}"
      />
      <text x="${center}" y="${barY - 3}" font-size="${countFontSize}"
        >${formatDigits(activeMmc ?? '')}</text
      >
      <text x="${center}" y="${HEIGHT - 4}" font-size="7" fill="${colors.textSecondary}"
        >${formatDigits(index + 1)}</text
      >
    </g>`;
  }

  return html`<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    ${trend.map(renderDay)}
    <path d="M0 ${BASELINE_Y}H${WIDTH}" stroke="${colors.inputBorder}" stroke-width="0.5" />
  </svg>`;
}
