import type { Chapter } from '@cma/core/api/records.ts';
import { i18n } from '../../locales/i18n.ts';

export const progressText = (chapters: Chapter[]): string =>
  i18n.t('plan:subjects.progress', {
    done: chapters.filter(({ status }) => status === 'done').length,
    chapters: i18n.t('chapters', { count: chapters.length }),
  });
