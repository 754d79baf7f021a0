// The phone's storage, with writes applied in the order that they were made.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { takingTurns } from '../../helpers/takingTurns';

const inTurn = takingTurns();

/** Null when the key is absent. */
export function readKey(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** Null removes the key. */
export function writeKey(key: string, text: string | null): Promise<void> {
  return inTurn(() =>
    text === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, text)
  );
}

export function removeKeysExcept(kept: string[]): Promise<void> {
  return inTurn(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(keys.filter(key => !kept.includes(key)));
  });
}
