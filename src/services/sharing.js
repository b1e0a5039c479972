import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCacheFile } from './files';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Android takes its margins from the page's CSS; iOS takes them from here.
const MARGINS_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

export const sharing = {
  /** @param {import('./files').LocalFile} file */
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  /** Prints `html` to a PDF called `name`, extension included, and opens the share sheet. */
  async sharePdf({ html, name }) {
    const printed = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
    const file = createCacheFile(name);
    await new File(printed.uri).move(file);
    await sharing.shareFile({ uri: file.uri, name, mimeType: 'application/pdf' });
  },
};
