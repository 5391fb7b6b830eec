import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createOptionalText(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.validation.tooLong', { max: maxLength }));
}

export function createRequiredText(t: TFunction, maxLength: number): z.ZodString {
  return createOptionalText(t, maxLength).min(1, t('common.validation.required'));
}
