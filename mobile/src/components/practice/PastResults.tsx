import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { usePastResults } from '../../hooks/practice/usePracticeHome.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Home.styles.ts';
import { formatInstant } from '../../utils/dates.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Loading } from '../ui/Loading.tsx';
import { Notice } from '../ui/Notice.tsx';
import { AccuracyBadge } from './AccuracyBadge.tsx';

export function PastResults({ top, onPickChapter }: { top: ReactElement; onPickChapter: () => void }) {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  const { data, error, retry, older } = usePastResults();

  const empty = data ? (
    <EmptyState icon="time-outline" title={t('home.noResults')} text={t('home.noResultsText')}>
      <Button label={t('home.pickChapter')} onPress={onPickChapter} />
    </EmptyState>
  ) : (
    <Loading error={error} onRetry={retry} />
  );
  const more = data?.next ? (
    <View style={styles.older}>
      {older.error && <Notice tone="bad" text={older.error} />}
      <Button kind="outline" label={t('home.older')} busy={older.busy} onPress={older.run} />
    </View>
  ) : null;

  return (
    <FlatList
      data={data?.attempts}
      renderItem={({ item: { id, kind, chapterTitle, startedAt, correct, questionCount: total } }) => (
        <LinkRow
          ruled
          title={t(`titled.${kind}`, { title: chapterTitle })}
          detail={`${formatInstant(startedAt)} · ${correct === null ? t('home.unfinished') : t('home.score', { correct, total })}`}
          onPress={() => navigation.navigate('Attempt', { attemptId: id })}
        >
          {correct !== null && <AccuracyBadge correct={correct} total={total} />}
        </LinkRow>
      )}
      contentContainerStyle={layout.page}
      ListHeaderComponent={top}
      ListEmptyComponent={empty}
      ListFooterComponent={more}
    />
  );
}
