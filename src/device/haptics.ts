export interface HapticsAdapter {
  playSelection: () => void;
  playSuccess: () => void;
}
