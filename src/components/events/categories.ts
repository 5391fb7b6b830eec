import type { IconName } from '@/components/ui/Icon';
import type { EventCategory } from '@/services/generated';
import type { Hue } from '@/theme';

/** The props of each category's `IconTile`, in display order. */
export const EVENT_CATEGORY_TILES: Record<EventCategory, { icon: IconName; hue: Hue }> = {
  cinema: { icon: 'film', hue: 'violet' },
  theatre: { icon: 'ticket', hue: 'red' },
  exhibition: { icon: 'color-palette', hue: 'pink' },
  gathering: { icon: 'people', hue: 'blue' },
  contest: { icon: 'trophy', hue: 'orange' },
  sport: { icon: 'football', hue: 'green' },
  other: { icon: 'sparkles', hue: 'teal' },
};

export const EVENT_CATEGORIES = Object.keys(EVENT_CATEGORY_TILES) as EventCategory[];
