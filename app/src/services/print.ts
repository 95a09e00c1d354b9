import { printAsync } from 'expo-print';
import { asErrand } from './locking';

/** In points. iOS ignores the page's own margins. */
const MARGINS = { top: 56, right: 56, bottom: 56, left: 56 };

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await asErrand(() => printAsync({ html, margins: MARGINS })).catch((error: { code?: string }) => {
    // iOS reports a dialog that was merely closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
