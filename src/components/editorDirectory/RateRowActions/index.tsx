import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import { useCityTime } from '@/hooks/useCityTime';
import type { EditorOfficeRate } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { rateDraftsDiscarded, rateDraftWritten } from '@/store/rateDrafts';
import { sizes, spacing } from '@/theme';
import { formatRateTexts } from '@/utils/rateEntry';

interface Props {
  rate: EditorOfficeRate;
  state: 'stored' | 'unchanged' | 'edited';
  onRemove: () => void;
}

/** The line under a row's inputs: "unchanged" or undo, the rate's age, and removal. */
export function RateRowActions({ rate, state, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const storedTexts = formatRateTexts(rate);
  const isEdited = state === 'edited';
  const hasRate = rate.updatedAt !== null;

  if (!hasRate && !isEdited) {
    return (
      <Row style={styles.line}>
        <Text variant="caption" color="textSecondary">
          {t('editorDirectory.rates.missing')}
        </Text>
      </Row>
    );
  }

  function toggleDraft(): void {
    haptics.playSelection();
    dispatch(
      state === 'stored' ? rateDraftWritten(rate, storedTexts) : rateDraftsDiscarded([rate]),
    );
  }

  const revertLabel = hasRate ? t('editorDirectory.rates.revert', storedTexts) : t('common.clear');
  const label = isEdited ? revertLabel : t('editorDirectory.rates.unchanged');
  const checkIcon = state === 'unchanged' ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Row gap={0} style={styles.line}>
      <Touchable
        role={isEdited ? 'button' : 'checkbox'}
        aria-checked={isEdited ? undefined : state === 'unchanged'}
        aria-label={`${label}: ${rate.name}`}
        onPress={toggleDraft}
        style={styles.toggle}
      >
        <Icon name={isEdited ? 'arrow-undo-outline' : checkIcon} size={19} color="primary" />
        <Text variant="caption" weight="semibold" color="primary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {!isEdited && <RateAge rate={rate} />}
      {hasRate && (
        <Touchable
          aria-label={`${t('editorDirectory.rates.remove')}: ${rate.name}`}
          onPress={onRemove}
          style={styles.remove}
        >
          <Icon name="trash-outline" size={17} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

function RateAge({ rate: { updatedAt, staleAt } }: Pick<Props, 'rate'>): ReactNode {
  const { t } = useTranslation();
  const { now, countDaysFromToday, formatTime, formatDateTime } = useCityTime();
  if (!updatedAt || !staleAt) return null;
  if (now > Date.parse(staleAt))
    return <Badge tone="warning" label={t('editorDirectory.rates.stale')} />;
  return (
    <Text variant="caption" color="textSecondary" tabular>
      {countDaysFromToday(updatedAt) === 0 ? formatTime(updatedAt) : formatDateTime(updatedAt)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touchTarget },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  remove: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
