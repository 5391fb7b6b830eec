import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useRateSave } from '@/hooks/editorDirectory/useRateSave';
import { useCityTime } from '@/hooks/useCityTime';
import { useNow } from '@/hooks/useNow';
import type { EditorOfficeRate } from '@/services/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  isDraftOutdated,
  listPendingRates,
  type PendingRate,
  rateDraftsDiscarded,
  rateDraftWritten,
  selectRateDrafts,
} from '@/store/rateDrafts';

import { UnusualRatesSheet } from '../UnusualRatesSheet';

interface Props {
  /** The rows of all currencies. */
  rates: EditorOfficeRate[];
  /** Given while the keyboard is open: the decimal pad of iOS has no return key. */
  onMoveFocus: ((step: 1 | -1) => void) | undefined;
  onRevealRate: (rate: EditorOfficeRate) => void;
}

export function RateSaveBar({ rates, onMoveFocus, onRevealRate }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const pendingRates = listPendingRates(rates, useAppSelector(selectRateDrafts));
  const outdatedRates = pendingRates.filter((pendingRate) => isDraftOutdated(pendingRate, now));
  const save = useRateSave(pendingRates, onRevealRate);
  const total = pendingRates.length;

  if (outdatedRates.length > 0 && !save.isSaving) return <OutdatedDrafts rates={outdatedRates} />;
  return (
    <Row>
      <Button
        label={total ? t('editorDirectory.rates.saveCount', { total }) : t('common.save')}
        disabled={total === 0}
        isBusy={save.isSaving}
        onPress={() => void save.saveRates(false)}
        style={styles.button}
      />
      {onMoveFocus && (
        <>
          <IconButton
            icon="chevron-back"
            variant="muted"
            label={t('editorDirectory.rates.previousField')}
            onPress={() => onMoveFocus(-1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="muted"
            label={t('editorDirectory.rates.nextField')}
            onPress={() => onMoveFocus(1)}
          />
        </>
      )}
      <UnusualRatesSheet
        isOpen={save.isConfirming}
        rates={pendingRates.filter(({ draft }) => draft.rejection?.needsConfirmation)}
        onConfirm={() => void save.saveRates(true)}
        onClose={save.stopConfirming}
      />
    </Row>
  );
}

/** Replaces the save button, so that old values are published only after an explicit choice. */
function OutdatedDrafts({ rates }: { rates: PendingRate[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDateTime } = useCityTime();
  const time = formatDateTime(Math.min(...rates.map(({ draft }) => draft.editedAt)));
  return (
    <>
      <Notice
        tone="warning"
        icon="time-outline"
        text={t('editorDirectory.rates.outdated.text', { count: rates.length, time })}
      />
      <Row>
        <Button
          label={t('editorDirectory.rates.outdated.keep')}
          variant="secondary"
          onPress={() =>
            rates.forEach(({ rate, draft }) => dispatch(rateDraftWritten(rate, draft)))
          }
          style={styles.button}
        />
        <Button
          label={t('editorDirectory.rates.outdated.discard')}
          onPress={() => dispatch(rateDraftsDiscarded(rates.map(({ rate }) => rate)))}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
