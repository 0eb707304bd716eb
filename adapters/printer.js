import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fileSharer } from './fileSharer';

/** In points. The library's default is US Letter. */
const A4_PAGE_SIZE = { width: 595, height: 842 };

// iOS loads no local file from `html`, so it must embed its fonts and images.
export const printer = {
  /** Opens the system's print dialog. Closing the dialog without printing is not a failure. */
  async printHtml(html) {
    // Given `html` directly, Android lays it out for the printer's default paper size.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_SIZE });
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** Opens the system's share sheet with `html` as a PDF named `fileName`. */
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_SIZE });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    await fileSharer.shareBytes({ fileName, mimeType: 'application/pdf', bytes });
  },
};
