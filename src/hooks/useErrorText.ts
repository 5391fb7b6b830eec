import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api';

export interface ErrorText {
  title: string;
  text: string;
}

function getErrorKind({ status }: ApiError): 'network' | 'timeout' | 'notFound' | 'unknown' {
  if (status === 'network' || status === 'timeout') return status;
  return status === 404 ? 'notFound' : 'unknown';
}

export function useErrorText(): (error: ApiError) => ErrorText {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const kind = getErrorKind(error);
      // These two carry only a generic server message that repeats the title.
      const isGeneric = error.code === 'internal_error' || error.code === 'not_found';
      return {
        title: t(`common.errors.${kind}.title`),
        text: (!isGeneric && error.message) || t(`common.errors.${kind}.text`),
      };
    },
    [t],
  );
}
