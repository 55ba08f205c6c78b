import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v4 as createUuidV4 } from 'uuid';
import type { Services } from '../services/services';
import { createSqliteStorage } from '../storage/sqliteStorage';
import { clock } from './clock';
import { openDatabase } from './database';
import { graphics } from './graphics';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { labUrl } from './labUrl';
import { motion } from './motion';
import { sharing } from './sharing';

export function createPlatformServices(): Services {
  return {
    clock,
    graphics,
    haptics,
    keepAwake,
    labUrl,
    motion,
    sharing,
    storage: createSqliteStorage(openDatabase),
    // Browsers provide `randomUUID` in secure contexts only.
    createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(16)) }),
    deviceLocale: getLocales()[0].languageTag,
  };
}
