import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useChapterFacts } from '../../hooks/practice/useChapterFacts.ts';
import { useMockPaper } from '../../hooks/practice/useMockPaper.ts';
import { useChapterList, type ChapterListRow } from '../../hooks/practice/usePracticeHome.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Home.styles.ts';
import { SubjectMark } from '../subjects/SubjectMark.tsx';
import { Card } from '../ui/Card.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Icon } from '../ui/Icon.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { AccuracyBadge } from './AccuracyBadge.tsx';

export function ChapterList({ top }: { top: ReactElement }) {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useAppNavigation();
  const { rows, builtInOnly, toggle } = useChapterList();

  const factsOf = useChapterFacts();
  const mockOn = useMockPaper();

  function row(item: ChapterListRow) {
    if ('chapter' in item) {
      const { chapter } = item;
      return (
        <View style={styles.chapter}>
          <LinkRow
            ruled
            title={chapter.title}
            detail={factsOf(chapter)}
            onPress={() => navigation.navigate('TestSetUp', { chapterId: chapter.id })}
          >
            <AccuracyBadge {...chapter.practice} />
          </LinkRow>
        </View>
      );
    }
    const { subject, open } = item;
    const chapters = t('common:chapters', { count: item.chapters.length });
    const ready = item.chapters.filter(({ topicId }) => topicId).length;
    return (
      <>
        <Tappable aria-expanded={open} onPress={() => toggle(subject.id)} style={styles.subject}>
          <Card style={layout.row}>
            <SubjectMark position={subject.position} />
            <RowText
              title={subject.title}
              detail={builtInOnly && ready < item.chapters.length ? t('home.ready', { chapters, ready }) : chapters}
            />
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />
          </Card>
        </Tappable>
        {open && ready > 0 && (
          <View style={styles.chapter}>
            <LinkRow
              ruled
              title={t('mock.title')}
              detail={t('mock.size', mockOn(item.chapters))}
              onPress={() => navigation.navigate('MockSetUp', { subjectId: subject.id })}
            >
              <Icon name="stopwatch-outline" />
            </LinkRow>
          </View>
        )}
      </>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => row(item)}
      initialNumToRender={20}
      contentContainerStyle={layout.page}
      ListHeaderComponent={top}
      ListEmptyComponent={
        <EmptyState icon="book-outline" title={t('home.noSubjects')} text={t('home.noSubjectsText')} />
      }
    />
  );
}
