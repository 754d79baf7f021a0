// Makes each key's value once, and keeps it for as long as the key lives.

export function oncePer<Key extends object, Value extends object | null>(
  make: (key: Key) => Value
): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return key => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = make(key)));
    return value;
  };
}
