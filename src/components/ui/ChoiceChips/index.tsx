import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../Chip';
import type { Option } from '../SegmentedControl';

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips of which one is selected. */
export function ChoiceChips<Value>({ options, value, onChange }: Props<Value>): ReactNode {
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
