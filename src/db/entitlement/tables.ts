import type { Entitlement } from '../../domain/entitlement';

/** The last answer of `Billing`. A restore never copies it. */
interface EntitlementTable {
  id: 1;
  plan: Entitlement['plan'];
  pro_expires_at: string | null;
}

export interface EntitlementTables {
  entitlement: EntitlementTable;
}
