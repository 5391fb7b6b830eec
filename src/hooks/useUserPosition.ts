import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  locateUser,
  type PositionStatus,
  selectPosition,
  selectPositionStatus,
} from '@/store/userPosition';
import { roundPosition } from '@/utils/distance';
import type { Coordinates } from '@/utils/region';
import { showErrorToast } from '@/utils/toast';

interface UserPosition {
  /** Hide distance sorting while this is `denied`. */
  status: PositionStatus;
  /** For the map and for distances. Never send it to the server. */
  position: Coordinates | undefined;
  /** For requests: three decimals. */
  roundedPosition: Coordinates | undefined;
  /** Shows the system prompt if needed. Explains a failure in a toast and returns undefined. */
  requestPosition: () => Promise<Coordinates | undefined>;
}

/** The shared position. It is read on mount and in the foreground only if already permitted. */
export function useUserPosition(): UserPosition {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPositionStatus);
  const position = useAppSelector(selectPosition);
  const roundedPosition = useMemo(() => position && roundPosition(position), [position]);

  useEffect(() => {
    const refreshPosition = (): void => void dispatch(locateUser({ mayPrompt: false }));
    refreshPosition();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPosition();
    });
    return () => subscription.remove();
  }, [dispatch]);

  async function requestPosition(): Promise<Coordinates | undefined> {
    const reading = await dispatch(locateUser({ mayPrompt: true })).unwrap();
    const { status: outcome } = reading;
    if (outcome === 'denied' || outcome === 'servicesOff' || outcome === 'noFix') {
      showErrorToast(t(`map.position.${outcome}`));
    }
    return reading.position;
  }

  return { status, position, roundedPosition, requestPosition };
}
