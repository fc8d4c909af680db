import type { KeyValueStorage } from '@/services/keyValueStorage';

interface StorageFake extends KeyValueStorage {
  values: Map<string, string>;
  /** Makes `setItem` and `multiRemove` reject, as a full disk would. */
  shouldFailWrites: boolean;
}

/** Android's cursor window cannot return a larger row. */
const MAX_READ_LENGTH = 2_000_000;

export function createStorageFake(): StorageFake {
  function assertWritable(): void {
    if (fake.shouldFailWrites) throw new Error('storage fake has shouldFailWrites set');
  }

  const fake: StorageFake = {
    values: new Map(),
    shouldFailWrites: false,
    getAllKeys: async () => [...fake.values.keys()],
    multiGet: async (keys) =>
      keys.map((key) => {
        const value = fake.values.get(key) ?? null;
        if (value !== null && value.length > MAX_READ_LENGTH)
          throw new Error(`value of "${key}" exceeds ${MAX_READ_LENGTH} characters`);
        return [key, value] as const;
      }),
    async setItem(key, value) {
      assertWritable();
      fake.values.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable();
      keys.forEach((key) => fake.values.delete(key));
    },
  };
  return fake;
}
