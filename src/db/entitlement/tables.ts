import type { Entitlement } from '../../domain/entitlement';

/** The last entitlement from `Billing`. A restore never copies it. */
interface EntitlementTable {
  id: 1;
  plan: Entitlement['plan'];
  pro_expires_at: string | null;
  /** 0 from a change until the server has accepted it. */
  reported: 0 | 1;
}

export interface EntitlementTables {
  entitlement: EntitlementTable;
}
