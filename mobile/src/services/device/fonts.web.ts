import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, loadAsync } from 'expo-font';
import { TEXT_FONTS } from './fontFiles.ts';

/** Waits for no download: a browser shows text in its own font until ours has come. */
export async function loadFonts(): Promise<void> {
  void Promise.allSettled([
    loadAsync(Ionicons.font),
    ...Object.entries(TEXT_FONTS).map(([name, uri]) => loadAsync(name, { uri, display: FontDisplay.SWAP })),
  ]);
}
