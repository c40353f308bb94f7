import { useTranslation } from 'react-i18next';
import { NotesView } from '../../components/notes/NotesView.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Loading } from '../../components/ui/Loading.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useNotes } from '../../hooks/useNotes.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export function NotesScreen({ route, navigation }: ScreenProps<'Notes'>) {
  const { t } = useTranslation('practice');
  const { data, error, retry } = useNotes(route.params.topicId);
  if (data) return <NotesView notes={data} section={route.params.section} onLeave={navigation.goBack} />;
  return (
    <Screen header={<Header title={t('notes.title')} onBack={navigation.goBack} />}>
      <Loading error={error} onRetry={retry} />
    </Screen>
  );
}
