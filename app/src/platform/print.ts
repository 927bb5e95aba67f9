import { printAsync } from 'expo-print';

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const MARGINS = { top: 56, bottom: 62, left: 56, right: 62 };

/** Opens the system's print sheet, which can also save a PDF. */
export async function printPages(html: string): Promise<void> {
  await printAsync({ html, margins: MARGINS }).catch((error: { code?: string }) => {
    // That is how iOS says that he closed the sheet.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
