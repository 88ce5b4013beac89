/** The kinds of file that leave the app, by extension. iOS goes by the UTI. */
export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export const fileTypeOf = (name: string) =>
  Object.entries(FILE_TYPES).find(([extension]) => name.endsWith(`.${extension}`))?.[1];

export type Orientation = 'portrait' | 'landscape';

/** A4 in points, which the print layout and the device's printer must agree on. */
export const PAPER: Record<Orientation, { width: number; height: number }> = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};
