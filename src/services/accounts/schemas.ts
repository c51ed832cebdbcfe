import type { components } from './apiTypes.generated';

/** The request, response and event bodies of server/openapi.json. */
export type Schemas = components['schemas'];
