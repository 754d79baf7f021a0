// Remembers computed values, and forgets the oldest once it holds `capacity`.

export function boundedCache<Key, Value>(
  capacity: number
): (key: Key, compute: () => Value) => Value {
  const values = new Map<Key, Value>();
  // A new iterator would step over every deleted entry to reach the oldest.
  const oldest = values.keys();
  return (key, compute) => {
    let value = values.get(key);
    if (value === undefined) {
      values.set(key, (value = compute()));
      if (values.size > capacity) values.delete(oldest.next().value as Key);
    }
    return value;
  };
}
