import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../services/services';

export const uuidGenerator: IdGenerator = { createId: () => randomUUID() };
