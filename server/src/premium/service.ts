import { HttpError } from '../http/errors.js';
import type { ReceiptVerifier } from './receipt-verifier.js';

export interface Purchaser {
  role: 'traveller';
  purchaserId: string;
}

/** A verifier failure is a 503 and never a downgrade, which would make the app delete its premium data. */
export async function findPurchaser(verifier: ReceiptVerifier, receipt: string | undefined): Promise<Purchaser | null> {
  if (!receipt) return null;
  try {
    const purchaserId = await verifier.verifyReceipt(receipt);
    return purchaserId === null ? null : { role: 'traveller', purchaserId };
  } catch {
    throw new HttpError(503, 'receipt_verifier_unavailable', 'Premium could not be confirmed right now. Try again.');
  }
}

export async function requirePurchaser(verifier: ReceiptVerifier, receipt: string | undefined): Promise<Purchaser> {
  const purchaser = await findPurchaser(verifier, receipt);
  if (!purchaser) throw new HttpError(403, 'premium_required', 'This needs Rackless Premium.');
  return purchaser;
}
