export type PlanKind = 'yearly' | 'lifetime';

export interface Offer {
  kind: PlanKind;
  /** Formatted by the store in the user's currency. */
  price: string;
}

export interface Entitlement {
  premium: boolean;
  kind: PlanKind | 'none';
  expiresAt: string | null;
  /** Opaque proof of purchase for the server. */
  receipt: string | null;
}

export interface CachedEntitlement extends Entitlement {
  /** Null before the first successful check, and after the stored value was corrupted. */
  checkedAt: string | null;
}

/** `unconfirmed` locks premium content like `free`, but deletes none of it. */
export type PremiumStatus = 'premium' | 'free' | 'unconfirmed';

export const FREE_ENTITLEMENT: Entitlement = { premium: false, kind: 'none', expiresAt: null, receipt: null };

/** The boundary to a billing vendor. Each method rejects when the store fails or is unreachable. */
export interface Entitlements {
  getOffers(): Promise<Offer[]>;
  /** Resolves to null when the user cancels. */
  purchase(kind: PlanKind): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  current(): Promise<Entitlement>;
}
