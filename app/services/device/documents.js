import { CodedError } from '@pathchitra/functions/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';

import { PRINT_PAGE } from '../../constants/print-page.js';
import { loadPrintFonts } from './print-fonts.js';

// The promise of expo-print never settles if the system ends its WebView for lack of memory.
const PRINT_TIMEOUT_MS = 120_000;

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

// The receiving app may read a file after the share sheet closes, so it stays until the next one.
function prepareFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared-documents');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

async function shareFile({ fileName, title, extension }, writeFile) {
  try {
    const file = prepareFile(`${fileName}.${extension}`);
    await writeFile(file);
    await shareAsync(file.uri, { ...FILE_TYPES[extension], dialogTitle: title });
  } catch (error) {
    throw new CodedError('document_failed', error.message);
  }
}

async function printPdf(html, file) {
  // iOS takes its margins from this option, and Android from the document's `@page` rule.
  const { width, height, margin } = PRINT_PAGE;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printing = printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const { uri } = await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS });
  // expo-print names its output with a uuid, which the recipient would see.
  await new File(uri).move(file);
}

/** Returns the service that makes files and opens the share sheet. `fileName` has no extension. */
export function createDocuments() {
  return {
    loadFonts: () => loadPrintFonts((uri) => new File(uri).base64()),
    sharePdf: ({ html, ...options }) =>
      shareFile({ ...options, extension: 'pdf' }, (file) => printPdf(html, file)),
    shareCsv: ({ csv, ...options }) =>
      shareFile({ ...options, extension: 'csv' }, (file) => file.write(csv)),
  };
}
