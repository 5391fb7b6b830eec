import { darkColors } from './colors';

/** Google's own business pins would compete with the directory's. */
const HIDDEN_FEATURES = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

const DARK_FEATURE_COLORS = [
  ['all', 'geometry', darkColors.background],
  ['all', 'labels.text.fill', darkColors.textSecondary],
  ['all', 'labels.text.stroke', darkColors.background],
  ['landscape.man_made', 'geometry.stroke', darkColors.selection],
  ['poi.park', 'geometry', darkColors.greenContainer],
  ['road', 'geometry', darkColors.border],
  ['road.arterial', 'geometry', darkColors.selection],
  ['road.highway', 'geometry', darkColors.selection],
  ['water', 'geometry', darkColors.primaryContainer],
] as const;

/** Smaller than `floatingShadow`, because a marker's bitmap clips it. */
export const pinShadow = '0 1px 4px rgba(16, 24, 32, 0.3)';

export const LIGHT_MAP_RULES = HIDDEN_FEATURES;

export const DARK_MAP_RULES = [
  ...DARK_FEATURE_COLORS.map(([featureType, elementType, color]) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  })),
  ...HIDDEN_FEATURES,
];
