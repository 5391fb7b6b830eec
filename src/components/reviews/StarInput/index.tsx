import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import { spacing } from '@/theme';

import { STAR_VALUES } from '../Stars';

interface Props {
  /** Zero until the user chooses. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function StarInput({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const chosenStar = STAR_VALUES.find((star) => star === value);

  return (
    <View style={styles.input}>
      <Row gap={0} role="radiogroup">
        {STAR_VALUES.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t('reviews.starsLabel', { value: star })}
            onPress={() => {
              haptics.playSelection();
              onChange(star);
            }}
            style={styles.star}
          >
            <Icon
              name={star <= value ? 'star' : 'star-outline'}
              size={40}
              color={star <= value ? 'star' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </Row>
      {chosenStar ? (
        <Text weight="semibold">{t(`reviews.form.grades.${chosenStar}`)}</Text>
      ) : (
        <Text color={error ? 'error' : 'textSecondary'} role={error ? 'alert' : undefined}>
          {error ?? t('reviews.form.starsHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
  star: { padding: spacing.xs },
});
