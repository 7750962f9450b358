import { format } from 'date-fns';
import type { Entitlement, PlanKind } from './types';

interface PlanLabels {
  name: string;
  billing: string;
  terms: string;
  ownerNote: string;
  formatPurchaseLabel: (price: string) => string;
}

export const PLANS: Record<PlanKind, PlanLabels> = {
  yearly: {
    name: 'Yearly',
    billing: 'Renews each year',
    terms: 'Renews automatically until you cancel.',
    ownerNote: 'Manage or cancel it in your phone’s subscription settings.',
    formatPurchaseLabel: (price) => `Subscribe for ${price} a year`,
  },
  lifetime: {
    name: 'Lifetime',
    billing: 'Pay once',
    terms: 'One payment. It never expires.',
    ownerNote: 'On a new phone, tap Restore purchases.',
    formatPurchaseLabel: (price) => `Buy for ${price}`,
  },
};

/** Describes a current or ended plan. Returns null for a user who never had one. */
export function describePlan({ premium, kind, expiresAt }: Entitlement): string | null {
  if (kind === 'lifetime') return premium ? 'Lifetime · Never expires' : null;
  if (kind === 'none') return null;
  if (!expiresAt) return premium ? PLANS.yearly.name : null;
  const date = format(expiresAt, 'MMM d, yyyy');
  return premium ? `Yearly · Paid through ${date}` : `Your plan ended ${date}`;
}
