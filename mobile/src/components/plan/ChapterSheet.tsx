import type { Chapter } from '@cma/core/api/records.ts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChapterForm } from '../../hooks/plan/useChapterForm.ts';
import { Button } from '../ui/Button.tsx';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Pills } from '../ui/Pills.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Txt } from '../ui/Txt.tsx';
import { SaveBar } from './SaveBar.tsx';

const DIFFICULTIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface Props {
  subjectId: string;
  /** With none, the sheet adds a chapter. */
  chapter?: Chapter;
  onClose: () => void;
}

export function ChapterSheet({ subjectId, chapter, onClose }: Props) {
  const { t } = useTranslation(['plan', 'common', 'onboarding']);
  const { control, edited, busy, error, removal, question, ask, save, close } = useChapterForm(
    subjectId,
    chapter,
    onClose,
  );

  // A question takes the form's place in the same sheet, since a dialog would be one modal on top of another.
  if (question) {
    const removing = question === 'remove';
    return (
      <Sheet title={t(removing ? 'remove.chapter.title' : 'discard.title')} onClose={() => ask(null)} edited>
        <Txt tone="secondary">{removing ? t('remove.chapter.text', { title: chapter?.title }) : t('discard.text')}</Txt>
        {removing ? (
          <SaveBar
            kind="danger"
            label={t('common:delete')}
            busy={removal.busy}
            error={removal.error}
            onPress={removal.run}
          />
        ) : (
          <Button kind="danger" label={t('discard.confirm')} onPress={onClose} />
        )}
        <Button kind="outline" label={t(removing ? 'common:cancel' : 'discard.keep')} onPress={() => ask(null)} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t(chapter ? 'chapters.edit' : 'chapters.add')} onClose={close} edited={edited}>
      <FormField
        control={control}
        name="title"
        label={t('chapters.titleLabel')}
        multiline={!chapter}
        hint={chapter ? undefined : t('onboarding:subjects.pasteHint')}
      />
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
    </Sheet>
  );
}
