import Papa from 'papaparse';

/** Parses a monthly CSV as a spreadsheet does: into rows by column title, with numbers typed. */
export function parseReportCsv(csv) {
  return Papa.parse(csv, { header: true, dynamicTyping: true }).data;
}

/** Returns the text of a monthly report's HTML, with one space between its elements. */
export function extractReportText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
