import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// A4 in points. iOS takes its margins from here, and Android from the sheet's own styles.
const page = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

const toPrintOptions = (body: string): typeof page & { html: string } => ({
  ...page,
  html: `<!doctype html><html><head><meta charset="utf-8"></head><body style="margin: 0">${body}</body></html>`,
});

const sentFile = (): File => new File(Paths.cache, 'codes.pdf');

interface Printer {
  print(html: string, title: string): Promise<void>;
  /** Shares the sheet as a PDF. Undefined where the print dialog already offers that. */
  send?(html: string, title: string): Promise<void>;
  /** Removes the last sheet, which must outlast the share sheet, since the chosen app may read it later. */
  clear(): void;
}

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync(toPrintOptions(html));
    } catch (error) {
      // iOS rejects when the user closes the print window.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async send(html, title) {
    const { uri } = await printToFileAsync(toPrintOptions(html));
    await new File(uri).move(sentFile(), { overwrite: true });
    await shareAsync(sentFile().uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
  },
  clear() {
    const file = sentFile();
    if (file.exists) file.delete();
  },
};
