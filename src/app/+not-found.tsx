import type { ReactNode } from 'react';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { ErrorMessage } from '@/components/states/ErrorMessage';

export default function NotFoundScreen(): ReactNode {
  return (
    <ScrollPage>
      <ErrorMessage error={{ status: 404 }} />
    </ScrollPage>
  );
}
