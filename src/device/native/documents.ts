import type { DocumentsAdapter } from '../documents';

export const documents: DocumentsAdapter = {};
