export interface Entitlement {
  plan: 'free' | 'pro';
  /** ISO 8601 instant; null on the free plan. */
  proExpiresAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  proExpiresAt: null,
};

export function isProActive(entitlement: Entitlement, now: Date): boolean {
  return (
    entitlement.plan === 'pro' &&
    entitlement.proExpiresAt !== null &&
    new Date(entitlement.proExpiresAt) > now
  );
}

export function isSameEntitlement(
  left: Entitlement,
  right: Entitlement,
): boolean {
  return left.plan === right.plan && left.proExpiresAt === right.proExpiresAt;
}
