import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import type { Device } from '@/device';
import type { LocationAdapter } from '@/device/location';
import type { Coordinates } from '@/utils/region';

const POSITION_MAX_AGE_MS = 60_000;

export type PositionStatus =
  'checking' | 'undetermined' | 'denied' | 'servicesOff' | 'noFix' | 'available';

interface PositionReading {
  status: PositionStatus;
  position?: Coordinates;
}

interface UserPositionState extends PositionReading {
  isLocating: boolean;
  readAt: number;
}

async function readPosition(
  location: LocationAdapter,
  mayPrompt: boolean,
): Promise<PositionReading> {
  try {
    const permission = await (mayPrompt ? location.requestPermission() : location.getPermission());
    if (permission !== 'granted') return { status: permission };
    if (!(await location.hasServicesEnabled())) return { status: 'servicesOff' };
    return { status: 'available', position: await location.getPosition() };
  } catch {
    return { status: 'noFix' };
  }
}

/** Without `mayPrompt`, it does nothing while a reading is in progress or the position is fresh. */
export const locateUser = createAsyncThunk<
  PositionReading & { readAt: number },
  { mayPrompt: boolean },
  { state: { userPosition: UserPositionState }; extra: { device: Device } }
>(
  'userPosition/locateUser',
  async ({ mayPrompt }, { extra }) => ({
    ...(await readPosition(extra.device.location, mayPrompt)),
    readAt: Date.now(),
  }),
  {
    condition({ mayPrompt }, { getState }) {
      const { isLocating, position, readAt } = getState().userPosition;
      const isFresh = position !== undefined && Date.now() - readAt < POSITION_MAX_AGE_MS;
      return mayPrompt || !(isLocating || isFresh);
    },
  },
);

const initialState: UserPositionState = { status: 'checking', isLocating: false, readAt: 0 };

/** Never persisted, so that the user's position stays out of storage. */
export const userPositionSlice = createSlice({
  name: 'userPosition',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locateUser.pending, (state) => {
        state.isLocating = true;
      })
      .addCase(locateUser.fulfilled, (_state, action) => ({
        ...action.payload,
        isLocating: false,
      })),
  selectors: {
    selectPosition: (state) => state.position,
    selectPositionStatus: (state) => state.status,
  },
});

export const { selectPosition, selectPositionStatus } = userPositionSlice.selectors;
