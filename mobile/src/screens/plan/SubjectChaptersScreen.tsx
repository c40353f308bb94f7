import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { ChapterRow } from '../../components/plan/ChapterRow.tsx';
import { ChapterSheet } from '../../components/plan/ChapterSheet.tsx';
import { progressText } from '../../components/plan/progressText.ts';
import { RemoveSubjectDialog } from '../../components/plan/RemoveSubjectDialog.tsx';
import { SaveBar } from '../../components/plan/SaveBar.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useSubjectChapters } from '../../hooks/plan/useSubjectChapters.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { layout } from '../../styles/layout.ts';

export function SubjectChaptersScreen({ route, navigation }: ScreenProps<'SubjectChapters'>) {
  const { t } = useTranslation('plan');
  const { subjectId } = route.params;
  const { subject, opened, open, markingIds, toggleDone, error, removal, online } = useSubjectChapters(
    subjectId,
    navigation.goBack,
  );
  const close = () => open(null);

  if (!subject) {
    return (
      <Screen header={<Header title={t('chapters.title')} onBack={navigation.goBack} />}>
        <Notice text={t('subjects.gone')} />
      </Screen>
    );
  }

  const { title, chapters } = subject;
  const header = (
    <Header title={title} onBack={navigation.goBack}>
      <IconButton
        icon="trash-outline"
        label={t('remove.subject.action')}
        disabled={!online}
        onPress={() => open({ kind: 'removal' })}
      />
    </Header>
  );
  const top = (
    <View style={layout.spread}>
      <Txt tone="secondary">{progressText(chapters)}</Txt>
      {chapters.length > 1 && (
        <Button
          kind="text"
          icon="swap-vertical"
          label={t('reorder.action')}
          onPress={() => navigation.navigate('Reorder', { subjectId })}
        />
      )}
    </View>
  );

  return (
    <Screen
      list
      header={header}
      footer={<SaveBar icon="add" label={t('chapters.add')} error={error} onPress={() => open({ kind: 'chapter' })} />}
    >
      <FlatList
        data={chapters}
        renderItem={({ item: chapter }) => (
          <ChapterRow
            chapter={chapter}
            marking={markingIds.includes(chapter.id)}
            disabled={!online}
            onToggle={() => toggleDone(chapter)}
            onEdit={() => open({ kind: 'chapter', chapter })}
          />
        )}
        initialNumToRender={20}
        contentContainerStyle={layout.page}
        ListHeaderComponent={top}
        ListEmptyComponent={<EmptyState icon="book-outline" title={t('chapters.none')} text={t('chapters.noneText')} />}
      />
      {opened?.kind === 'chapter' && <ChapterSheet subjectId={subjectId} chapter={opened.chapter} onClose={close} />}
      {opened?.kind === 'removal' && <RemoveSubjectDialog title={title} removal={removal} onCancel={close} />}
    </Screen>
  );
}
