import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function OpenNowChip({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={t('directory.filters.openNow')}
      icon={value ? 'checkmark' : undefined}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}
