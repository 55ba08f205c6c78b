import { createPlatformServices } from '../src/platform/createPlatformServices';
import { openDatabase } from '../src/platform/database';
import type { Services } from '../src/services/services';
import { createSqliteStorage } from '../src/storage/sqliteStorage';
import { createSimulationStandIns } from './simulation/createStandIns';
import { injectStorageFault } from './storageFaults';

/** The real services, with the stand-ins that the launch URL's query parameters select. */
export function createDevServices(options: URLSearchParams): Services {
  const services = createPlatformServices();
  return {
    ...services,
    ...createSimulationStandIns(options, services),
    storage: createSqliteStorage(injectStorageFault(options.get('storage'), openDatabase)),
  };
}
