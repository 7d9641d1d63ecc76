import type { TextFile } from './device';

/** How each kind of shared file is named: by MIME type on Android and the web, by UTI on iOS. */
export const FILE_TYPES = {
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} satisfies Record<TextFile['type'] | 'pdf', { mimeType: string; UTI: string }>;
