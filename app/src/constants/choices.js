import { SALE_PAYMENT_METHODS, PAYMENT_NAMES } from '@corktally/rules/sales';

export const CATEGORY_LOOKS = {
  beer: { label: 'Beer', icon: 'glass-mug-variant', sizes: [330, 355, 440, 500, 650] },
  wine: { label: 'Wine', icon: 'glass-wine', sizes: [750, 187, 375, 1500] },
  spirits: { label: 'Spirits', icon: 'liquor', sizes: [750, 700, 1000, 1750, 375, 200, 50] },
  other: { label: 'Other', icon: 'basket-outline', sizes: [250, 330, 500, 1000, 2000] },
};

export const CATEGORY_CHOICES = Object.entries(CATEGORY_LOOKS).map(([value, { label }]) => ({
  value,
  label,
}));

const PAYMENT_ICONS = { cash: 'cash', card: 'credit-card-outline' };

export const PAYMENT_CHOICES = SALE_PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_NAMES[value],
  icon: PAYMENT_ICONS[value],
}));
