import { LIGHT_COLORS as colors } from '../../constants/colors.js';
import { PRINT_PAGE } from '../../constants/print-page.js';
import { html } from './markup.js';

function renderFontFace({ weight, base64 }) {
  return html`<style>
    @font-face {
      font-family: 'Embedded Bengali';
      font-weight: ${weight};
      font-display: swap;
      src: url('data:font/ttf;base64,${base64}');
    }
  </style>`;
}

/**
 * Returns the style sheets, with `fonts` (`{ weight, base64 }`) embedded. The other families are
 * the Bangla typefaces of Android and iOS. Only recent Android WebViews draw the page number.
 */
export function renderStyles(fonts) {
  return html`${fonts.map(renderFontFace)}
    <style>
      @page {
        size: A4;
        margin: ${PRINT_PAGE.margin}pt;
        @bottom-right {
          content: counter(page, var(--digits)) ' / ' counter(pages, var(--digits));
          color: ${colors.textSecondary};
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      html {
        --digits: decimal;
        color: ${colors.text};
        font:
          9pt/1.45 'Embedded Bengali',
          'Noto Sans Bengali',
          'Kohinoor Bangla',
          sans-serif;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
      }
      html:lang(bn) {
        --digits: bengali;
      }
      h1,
      h2,
      th,
      strong {
        font-weight: 600;
      }
      h1 {
        font-size: 20pt;
        line-height: 1.3;
      }
      h2 {
        margin: 16pt 0 4pt;
        font-size: 12pt;
        break-after: avoid;
      }
      header {
        display: flex;
        align-items: center;
        padding: 14pt;
        border-radius: 14pt;
        background: ${colors.brand};
      }
      header svg {
        flex: none;
        width: 48pt;
        height: 48pt;
        border-radius: 12pt;
        background: ${colors.logoBackground};
      }
      .title {
        flex: 1;
        margin: 0 12pt;
      }
      .month {
        font-size: 13pt;
      }
      .secondary {
        color: ${colors.textSecondary};
      }
      .origin {
        margin: 6pt 0 10pt;
      }
      .tiles {
        display: flex;
        margin: 0 -3pt 6pt;
      }
      .tile {
        flex: 1;
        margin: 0 3pt;
        padding: 7pt 9pt;
        border-radius: 3pt 3pt 9pt 9pt;
        border-top: 3pt solid;
        background: ${colors.muted};
      }
      .figure {
        font-size: 18pt;
        line-height: 1.3;
      }
      .suffix {
        display: inline-block;
      }
      .chart {
        width: 100%;
        height: 120pt;
        text-anchor: middle;
      }
      .introduction {
        break-after: avoid;
      }
      .unbroken,
      tr {
        break-inside: avoid;
      }
      table {
        width: 100%;
        margin-top: 6pt;
        border-collapse: collapse;
        table-layout: fixed;
      }
      thead {
        display: table-header-group;
        break-inside: avoid;
        break-after: avoid;
      }
      th,
      td {
        padding: 3pt 4pt 2pt;
        text-align: left;
        overflow-wrap: break-word;
      }
      th {
        background: ${colors.tintedCard};
        font-size: 8pt;
        line-height: 1.3;
        vertical-align: bottom;
      }
      th.group {
        padding: 6pt 0 3pt;
        background: none;
        font-size: 10pt;
      }
      td {
        border-bottom: 0.5pt solid ${colors.divider};
        vertical-align: top;
      }
      .total td {
        background: ${colors.track};
        font-weight: 600;
      }
      .number {
        text-align: right;
      }
      td.number {
        white-space: nowrap;
      }
      ul {
        padding-left: 12pt;
      }
    </style>`;
}
