/** The server's side of a billing vendor. */
export interface ReceiptVerifier {
  /**
   * Resolves to a stable purchaser id when `receipt` proves an active purchase, and to null when it does not.
   * Rejects when the vendor gives no answer.
   */
  verifyReceipt(receipt: string): Promise<string | null>;
}

/** The production verifier until a billing vendor is added. */
export const rejectingReceiptVerifier: ReceiptVerifier = { verifyReceipt: async () => null };
