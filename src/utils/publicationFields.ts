import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createOptionalText, createRequiredText } from './validation';

export const MAX_TITLE_LENGTH = 200;
const MAX_MARKDOWN_LENGTH = 100_000;

interface PublicationFields {
  title: z.ZodString;
  markdown: z.ZodString;
  coverUrl: z.ZodNullable<z.ZodString>;
}

/** The rules of the fields that news items and events share. */
export function createPublicationFields(t: TFunction): PublicationFields {
  return {
    // The title's input is multiline so that it wraps; a pasted line break is not kept.
    title: createRequiredText(t, MAX_TITLE_LENGTH).overwrite((title) => title.replace(/\s+/g, ' ')),
    markdown: createOptionalText(t, MAX_MARKDOWN_LENGTH),
    coverUrl: z.string().nullable(),
  };
}
