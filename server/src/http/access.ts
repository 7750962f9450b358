import type { Request } from 'express';
import { requireCuratorSession, type CuratorSession } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { findPurchaser, requirePurchaser, type Purchaser } from '../premium/service.js';

/** The `caller` that a handler receives at each access level. */
export interface CallerByAccess {
  public: null;
  optionalPremium: Purchaser | null;
  premium: Purchaser;
  curator: CuratorSession;
  premiumOrCurator: Purchaser | CuratorSession;
}

export type Access = keyof CallerByAccess;

interface AccessRule<Caller> {
  /** OpenAPI security requirements, any one of which is sufficient. */
  security: Record<string, never[]>[];
  authorize: (request: Request, dependencies: Dependencies) => Promise<Caller>;
}

const authorizePurchaser = (request: Request, { receiptVerifier }: Dependencies) =>
  requirePurchaser(receiptVerifier, request.get('X-Receipt'));

const authorizeCurator = (request: Request, { pool }: Dependencies) =>
  requireCuratorSession(pool, request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]);

export const accessRules: { [Level in Access]: AccessRule<CallerByAccess[Level]> } = {
  public: { security: [], authorize: async () => null },
  optionalPremium: {
    security: [{}, { receipt: [] }],
    authorize: (request, { receiptVerifier }) => findPurchaser(receiptVerifier, request.get('X-Receipt')),
  },
  premium: { security: [{ receipt: [] }], authorize: authorizePurchaser },
  curator: { security: [{ curatorToken: [] }], authorize: authorizeCurator },
  premiumOrCurator: {
    security: [{ receipt: [] }, { curatorToken: [] }],
    authorize: (request, dependencies) =>
      request.get('Authorization')
        ? authorizeCurator(request, dependencies)
        : authorizePurchaser(request, dependencies),
  },
};
