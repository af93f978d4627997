import { printToFileAsync } from 'expo-print';

import { rethrowAs } from './rethrowAs';

const PAGE_SIZES_IN_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const printer = {
  /** Only iOS uses `margins` (points, by side). Android takes them from the `@page` rule. */
  async printToPdf(html, { paperSize, margins }) {
    const { uri } = await rethrowAs('device/print-failed', 'printToFileAsync failed', () =>
      // Without textZoom, Android would apply the system's font size to the page.
      printToFileAsync({ html, ...PAGE_SIZES_IN_POINTS[paperSize], margins, textZoom: 100 }),
    );
    return uri;
  },
};
