import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnapshot } from '../../hooks/useAccount.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { Chip } from './Chip.tsx';

/** Under an answer from the notes: all of those notes, and a test if the chapter is one of the student's. */
export function TopicLinks({ topicId }: { topicId: string }) {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  const chapter = useSnapshot().chapters.find((each) => each.topicId === topicId);
  return (
    <View style={layout.wrap}>
      {chapter && (
        <Chip
          icon="school-outline"
          label={t('takeTest')}
          onPress={() => navigation.navigate('TestSetUp', { chapterId: chapter.id })}
        />
      )}
      <Chip icon="book-outline" label={t('notes.read')} onPress={() => navigation.navigate('Notes', { topicId })} />
    </View>
  );
}
