import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain. */
export const secrets = AsyncStorage;
