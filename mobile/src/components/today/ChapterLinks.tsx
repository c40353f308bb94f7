import type { Task } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnapshot } from '../../hooks/useAccount.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { NotesButton } from '../notes/NotesButton.tsx';
import { Button } from '../ui/Button.tsx';

/** Beside the timer: the chapter's notes, and for revision its test too. */
export function ChapterLinks({ task: { chapterId, type } }: { task: Task }) {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  const chapter = useSnapshot().chapters.find(({ id }) => id === chapterId);
  if (!chapter) return null;
  return (
    <View style={layout.spread}>
      {chapter.topicId && <NotesButton topicId={chapter.topicId} label={t('notes.read')} />}
      {type === 'revise' && (
        <Button
          kind="text"
          icon="school-outline"
          label={t('takeTest')}
          onPress={() => navigation.navigate('TestSetUp', { chapterId: chapter.id })}
        />
      )}
    </View>
  );
}
