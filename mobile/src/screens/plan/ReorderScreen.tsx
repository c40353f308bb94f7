import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '../../components/plan/DiscardDialog.tsx';
import { SaveBar } from '../../components/plan/SaveBar.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { lazily } from '../../components/ui/lazily.tsx';
import { Loading } from '../../components/ui/Loading.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Pills } from '../../components/ui/Pills.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useReorder } from '../../hooks/plan/useReorder.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

const SortableRows = lazily(
  () => import('../../components/plan/SortableRows.tsx'),
  function Waiting({ onRetry }) {
    const { t } = useTranslation('plan');
    return <Loading error={onRetry && t('reorder.missing')} onRetry={onRetry} />;
  },
);

export function ReorderScreen({ route, navigation }: ScreenProps<'Reorder'>) {
  const { t } = useTranslation('plan');
  const subjectId = route.params?.subjectId;
  const order = useReorder(subjectId);
  const { count, parts, offset, setOffset, edited, save, guard } = order;

  const top = (
    <>
      {count > 0 ? <Txt tone="secondary">{t('reorder.hint')}</Txt> : <Notice text={t('subjects.gone')} />}
      {parts.length > 1 && (
        <Pills
          label={t('reorder.part')}
          choices={parts.map((part) => ({ value: part.first - 1, label: t('reorder.range', part) }))}
          value={offset}
          onChange={setOffset}
        />
      )}
    </>
  );
  return (
    <Screen
      list
      header={<Header title={t(subjectId ? 'reorder.chapters' : 'reorder.subjects')} onBack={navigation.goBack} />}
      footer={
        <SaveBar label={t('reorder.save')} disabled={!edited} busy={save.busy} error={save.error} onPress={save.run} />
      }
    >
      <SortableRows order={order} top={top} />
      {guard.asking && <DiscardDialog onAnswer={guard.answer} />}
    </Screen>
  );
}
