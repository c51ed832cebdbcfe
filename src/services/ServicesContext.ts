import { createRequiredContext } from './requiredContext';
import type { Services } from './Services';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
