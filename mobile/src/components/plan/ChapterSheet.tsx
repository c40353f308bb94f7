import type { Chapter } from '@cma/core/api/records.ts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChapterForm } from '../../hooks/plan/useChapterForm.ts';
import { Button } from '../ui/Button.tsx';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Pills } from '../ui/Pills.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { DiscardDialog } from './DiscardDialog.tsx';
import { RemoveDialog } from './RemoveDialog.tsx';
import { SaveBar } from './SaveBar.tsx';

const DIFFICULTIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface Props {
  subjectId: string;
  /** With none, the sheet adds a chapter. */
  chapter?: Chapter;
  onClose: () => void;
}

export function ChapterSheet({ subjectId, chapter, onClose }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const { control, edited, busy, error, removal, question, ask, save, close } = useChapterForm(
    subjectId,
    chapter,
    onClose,
  );
  return (
    <Sheet title={t(chapter ? 'chapters.edit' : 'chapters.add')} onClose={close} edited={edited}>
      <FormField control={control} name="title" label={t('chapters.titleLabel')} />
      <FormField
        control={control}
        name="estHours"
        label={t('chapters.hours')}
        inputMode="decimal"
        onSubmitEditing={save}
      />
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => (
          <FieldFrame label={t('chapters.difficulty')} hint={t('chapters.difficultyHint')}>
            <Pills
              label={t('chapters.difficulty')}
              choices={DIFFICULTIES}
              value={field.value ?? 0}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      <SaveBar label={t('common:save')} busy={busy} error={error} onPress={save} />
      {chapter && (
        <Button kind="outline" icon="trash-outline" label={t('remove.chapter.action')} onPress={() => ask('remove')} />
      )}
      {question === 'discard' && <DiscardDialog onAnswer={(discard) => (discard ? onClose() : ask(null))} />}
      {question === 'remove' && chapter && (
        <RemoveDialog kind="chapter" title={chapter.title} removal={removal} onCancel={() => ask(null)} />
      )}
    </Sheet>
  );
}
