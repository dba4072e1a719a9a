import { LIGHT_COLORS as colors } from '../../constants/colors.js';
import { LOGO_PATHS } from '../../constants/logo.js';
import { html } from './markup.js';
import { renderTrendChart } from './report-chart.js';
import { renderStyles } from './report-styles.js';
import { renderRankingTable, renderSchoolTables } from './report-tables.js';
import { createReportText } from './report-text.js';

function renderHeader({ scope, period, level }, text) {
  return html`<header>
    <svg viewBox="0 0 100 100">
      <path d="${LOGO_PATHS.screen}" fill="${colors.onBrand}" />
      <path
        d="${LOGO_PATHS.stand}"
        fill="none"
        stroke="${colors.onBrand}"
        stroke-width="4.5"
        stroke-linecap="round"
      />
      <path d="${LOGO_PATHS.pin}" fill="${colors.brand}" fill-rule="evenodd" />
    </svg>
    <div class="title">
      <p>${text.t('dashboard.pdf.title')}</p>
      <h1>${text.formatScopeName(scope)}</h1>
    </div>
    <div class="number">
      <strong class="month">${text.formatPeriod(period)}</strong>
      <p>${text.formatLevel(level)}</p>
    </div>
  </header>`;
}

function renderStatistic({ gradient, label, value, suffix, caption }) {
  return html`<div class="tile" style="border-color: ${colors.tiles[gradient].gradient[0]}">
    <p><strong>${label}</strong></p>
    <p><strong class="figure">${value}</strong> <span class="suffix">${suffix}</span></p>
    <p class="secondary">${caption}</p>
  </div>`;
}

function renderNonReportingSchools({ schools, total }, text) {
  if (!schools) return html`<p>${text.t('dashboard.pdf.tooManySchools')}</p>`;
  const rows = schools.filter((school) => school.isNonReporting);
  const counts = { count: rows.length, total: total.schoolCount };
  return html`<p class="introduction">${text.t('dashboard.pdf.nonReporting', counts)}</p>
    ${renderSchoolTables(rows, text)}`;
}

/**
 * Returns the HTML that prints as the A4 PDF of a result of `fetchMonthlyReport`. It refers to
 * nothing outside itself: `fonts` are embedded, so it prints without a network.
 */
export function buildReportHtml(report, { language, authorName, fonts }) {
  const text = createReportText(report, language);
  const { t } = text;
  const origin = { authorName, time: text.formatDateTime(report.createdAtMs) };

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${text.formatScopeName(report.scope)}, ${text.formatPeriod(report.period)}</title>
        ${renderStyles(fonts)}
      </head>
      <body>
        ${renderHeader(report, text)}
        <p class="origin secondary">
          ${t('dashboard.pdf.origin', origin)}
          ${!report.period.isEarlier && t('dashboard.report.unfinishedMonth')}
        </p>
        <div class="tiles">${text.listStatistics(report.total).map(renderStatistic)}</div>

        <h2>${t('dashboard.trend.tableTitle')}</h2>
        ${renderTrendChart(report.trend, text)}

        <h2>${t(`dashboard.ranking.title.${report.rankedType}`)}</h2>
        ${renderRankingTable(report, text)}

        <h2>${t('dashboard.followUp.title')}</h2>
        ${renderNonReportingSchools(report, text)}

        <section class="unbroken">
          <h2>${t('dashboard.definitions.title')}</h2>
          <ul class="secondary">
            ${text.listDefinitions().map((definition) => html`<li>${definition}</li>`)}
          </ul>
        </section>
      </body>
    </html>`.source;
}
