import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { TEXT_FONTS } from './fontFiles.ts';

export const loadFonts = (): Promise<void> => loadAsync({ ...TEXT_FONTS, ...Ionicons.font });
