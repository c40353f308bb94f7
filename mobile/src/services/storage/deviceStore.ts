import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './accountStorage.ts';

export const deviceStore: KeyValueStore = AsyncStorage;
