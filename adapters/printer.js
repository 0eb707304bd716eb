import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fileSharer } from './fileSharer';

const PDF_OPTIONS = {
  // A4 in points. The library's default is US Letter.
  width: 595,
  height: 842,
  // Android's WebView otherwise multiplies every font size by the system's font scale.
  textZoom: 100,
};

// iOS loads no local file from `html`, so it must embed its fonts and images.
export const printer = {
  /** Opens the system's print dialog. Closing the dialog without printing is not a failure. */
  async printHtml(html) {
    // Given `html` directly, Android lays it out for the printer's default paper size.
    const { uri } = await printToFileAsync({ html, ...PDF_OPTIONS });
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** Opens the system's share sheet with `html` as a PDF named `fileName`. */
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...PDF_OPTIONS });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    await fileSharer.shareBytes({ fileName, mimeType: 'application/pdf', bytes });
  },
};
