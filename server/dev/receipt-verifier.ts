import type { ReceiptVerifier } from '../src/premium/receipt-verifier.js';

/** Accepts `dev:<yearly|lifetime>:<purchaserId>`, the receipts of the app's fake store. */
export const devReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => /^dev:(?:yearly|lifetime):(.{1,200})$/.exec(receipt)?.[1] ?? null,
};
