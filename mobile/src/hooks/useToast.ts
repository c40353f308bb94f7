import { useEffect } from 'react';
import { useStore } from 'zustand';
import { toast } from '../store/toast.ts';

const SHORTEST_MS = 2000;
const READING_MS_PER_CHARACTER = 50;

export function useToast(): string | undefined {
  const { current } = useStore(toast.state);
  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(toast.hide, Math.max(SHORTEST_MS, current.text.length * READING_MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [current]);
  return current?.text;
}
