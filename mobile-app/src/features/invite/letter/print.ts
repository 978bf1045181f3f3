import { printAsync } from 'expo-print';

/** In points. The library's default is US Letter, and iOS ignores the page's own margins. */
const A4 = { width: 595, height: 842, margins: { top: 45, bottom: 45, left: 51, right: 51 } };

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html, ...A4 }).catch((error: { code?: string }) => {
    // iOS reports closing its dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
