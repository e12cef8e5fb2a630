import type { Services } from '../../services/Services';
import type { Database } from '../database/database';

export interface VaultContext {
  services: Services;
  database: Database;
}
