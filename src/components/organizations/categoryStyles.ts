import type { IconName } from '@/components/ui/Icon';
import type { CategoryIcon } from '@/services/generated';
import type { Hue } from '@/theme';

/** Spread an entry into `IconTile`, `MapPin` or `LocationMap`. */
export const CATEGORY_STYLES: Record<CategoryIcon, { icon: IconName; hue: Hue }> = {
  pharmacy: { icon: 'medkit', hue: 'green' },
  clinic: { icon: 'fitness', hue: 'red' },
  dentist: { icon: 'happy', hue: 'red' },
  food: { icon: 'restaurant', hue: 'orange' },
  cafe: { icon: 'cafe', hue: 'orange' },
  bar: { icon: 'wine', hue: 'orange' },
  exchange: { icon: 'cash', hue: 'teal' },
  bank: { icon: 'card', hue: 'teal' },
  shop: { icon: 'cart', hue: 'violet' },
  grocery: { icon: 'basket', hue: 'violet' },
  clothes: { icon: 'shirt', hue: 'violet' },
  electronics: { icon: 'phone-portrait', hue: 'violet' },
  flowers: { icon: 'flower', hue: 'pink' },
  home: { icon: 'home', hue: 'violet' },
  car: { icon: 'car', hue: 'blue' },
  fuel: { icon: 'speedometer', hue: 'blue' },
  transport: { icon: 'bus', hue: 'blue' },
  beauty: { icon: 'cut', hue: 'pink' },
  education: { icon: 'school', hue: 'blue' },
  sport: { icon: 'barbell', hue: 'green' },
  hotel: { icon: 'bed', hue: 'teal' },
  culture: { icon: 'color-palette', hue: 'pink' },
  leisure: { icon: 'ticket', hue: 'orange' },
  government: { icon: 'business', hue: 'slate' },
  service: { icon: 'construct', hue: 'slate' },
  other: { icon: 'storefront', hue: 'slate' },
};
