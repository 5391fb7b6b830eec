import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardRow, type RowPosition } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CellNavigation } from '@/hooks/editorDirectory/useCellNavigation';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { EditorOfficeRate } from '@/services/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  type RateDraft,
  type RateRejection,
  rateDraftsDiscarded,
  rateDraftWritten,
  selectRateDrafts,
} from '@/store/rateDrafts';
import { spacing } from '@/theme';
import {
  formatRateTexts,
  getCellKey,
  getRateKey,
  isStoredPrice,
  parseRateTexts,
  RATE_FIELDS,
  type RateField,
} from '@/utils/rateEntry';

import { RATE_CELL_GAP, RateCell } from '../RateCell';
import { RateRowActions } from '../RateRowActions';

interface Props extends RowPosition {
  rate: EditorOfficeRate;
  navigation: CellNavigation;
  onRemove: (rate: EditorOfficeRate) => void;
}

/** Reads its own draft from the store, so that typing re-renders no other row. */
export const RateRow = memo(function RateRow({
  rate,
  navigation,
  onRemove,
  ...position
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectRateDrafts(state)[getRateKey(rate)]);
  const [focusedField, setFocusedField] = useState<RateField>();
  const rejection = useRowRejection(draft, focusedField !== undefined);
  const rejectionColor = rejection?.needsConfirmation ? 'warning' : 'error';
  const texts = draft ?? formatRateTexts(rate);
  const editedFields = RATE_FIELDS.filter((field) => !isStoredPrice(texts[field], rate[field]));
  const draftState = editedFields.length > 0 ? 'edited' : 'unchanged';

  function writeText(field: RateField, text: string): void {
    const nextTexts = { ...texts, [field]: text };
    const isBlank = rate.updatedAt === null && !nextTexts.buy && !nextTexts.sell;
    dispatch(isBlank ? rateDraftsDiscarded([rate]) : rateDraftWritten(rate, nextTexts));
  }

  function renderCell(field: RateField): ReactNode {
    const cellKey = getCellKey(rate, field);
    const focusColor = focusedField === field ? 'primary' : undefined;
    return (
      <RateCell
        key={field}
        ref={(input) => navigation.registerCell(cellKey, input)}
        aria-label={`${t(`editorDirectory.rates.${field}`)}: ${rate.name}`}
        value={texts[field]}
        isEdited={editedFields.includes(field)}
        outline={rejection?.fields.includes(field) ? rejectionColor : focusColor}
        onChangeText={(text) => writeText(field, text)}
        onFocus={() => {
          setFocusedField(field);
          navigation.recordFocus(cellKey);
        }}
        onBlur={() => setFocusedField((current) => (current === field ? undefined : current))}
        onSubmitEditing={() => navigation.moveFocus(1)}
      />
    );
  }

  return (
    <CardRow {...position}>
      <View style={styles.content}>
        <Row gap={RATE_CELL_GAP}>
          <View style={styles.office}>
            <Text weight="semibold" numberOfLines={2}>
              {rate.name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
              {rate.address}
            </Text>
          </View>
          {RATE_FIELDS.map(renderCell)}
        </Row>
        {rejection && (
          <Text variant="caption" color={rejectionColor} role="alert" style={styles.rejection}>
            {rejection.message}
          </Text>
        )}
        <RateRowActions
          rate={rate}
          state={draft ? draftState : 'stored'}
          onRemove={() => onRemove(rate)}
        />
      </View>
    </CardRow>
  );
});

/** The server's rejection, or the row's own error once the focus has left the row. */
function useRowRejection(
  draft: RateDraft | undefined,
  isFocused: boolean,
): RateRejection | undefined {
  const { t } = useTranslation();
  // Bridges the moment between the blur of one cell and the focus of the other.
  const wasFocused = useDebouncedValue(isFocused);
  if (!draft || draft.rejection || isFocused || wasFocused) return draft?.rejection;
  const parsedRate = parseRateTexts(draft);
  if (!('error' in parsedRate)) return undefined;
  const { field, code } = parsedRate.error;
  const message = t(`editorDirectory.rates.errors.${code}`);
  return { fields: [field], message, needsConfirmation: false };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  office: { flex: 1 },
  rejection: { marginTop: spacing.sm },
});
