import { isRight } from '@cma/core/practice/scoring.ts';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '../../store/device.ts';
import type { SheetQuestion } from '../../store/practice/sheets.ts';

/** Announces a question that is marked while on show, but not one that was marked before. Gives the words. */
export function useMarkAnnouncement({ id, options, chosenIndex, key }: SheetQuestion, onMarked: () => void): string {
  const { t } = useTranslation('review');
  const unmarked = useRef<string | null>(null);
  const right = key ? isRight({ chosenIndex, ...key }) : null;
  const words = key ? t(right ? 'announce.right' : 'announce.wrong', { answer: options[key.correctIndex] }) : '';

  useEffect(() => {
    if (right !== null && unmarked.current === id) {
      device.announceMark(right, words);
      onMarked();
    }
    unmarked.current = right === null ? id : null;
  }, [id, right, words, onMarked]);
  return words;
}
