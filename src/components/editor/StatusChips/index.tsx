import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/SegmentedControl';

interface Props<Status> {
  options: Option<Status>[];
  value: Status;
  onChange: (value: Status) => void;
}

export function StatusChips<Status>({ options, value, onChange }: Props<Status>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
