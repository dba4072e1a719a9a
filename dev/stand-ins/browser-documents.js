import { loadPrintFonts } from '../../app/services/device/print-fonts.js';

async function readBase64(uri) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

// In a browser, expo-print ignores `html` and prints the app's own page.
async function openPrintDialog({ html }) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument.fonts.ready;
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}

async function downloadCsv({ csv, fileName }) {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: `${fileName}.csv` }).click();
  URL.revokeObjectURL(href);
}

/** Stands in for the share sheet: the PDF goes to the print dialog, and the CSV is downloaded. */
export function createBrowserDocuments() {
  return {
    loadFonts: () => loadPrintFonts(readBase64),
    sharePdf: openPrintDialog,
    shareCsv: downloadCsv,
  };
}
