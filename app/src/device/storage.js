import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// By default iOS hides a secret while the phone is locked, which is when positions upload.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage = {
  read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
};

export const secrets = {
  read: (key) => SecureStore.getItemAsync(key, WHILE_LOCKED),
  write: (key, value) => SecureStore.setItemAsync(key, value, WHILE_LOCKED),
  remove: (key) => SecureStore.deleteItemAsync(key, WHILE_LOCKED),
};
