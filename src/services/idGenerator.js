import { randomUUID } from 'expo-crypto';

export const idGenerator = {
  createUuid: () => randomUUID(),
};
