import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { DiscardDialog } from '../../components/plan/DiscardDialog.tsx';
import { MovableRow } from '../../components/plan/MovableRow.tsx';
import { SaveBar } from '../../components/plan/SaveBar.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Pills } from '../../components/ui/Pills.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useReorder } from '../../hooks/plan/useReorder.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { layout } from '../../styles/layout.ts';
import { space } from '../../styles/tokens.ts';

export function ReorderScreen({ route, navigation }: ScreenProps<'Reorder'>) {
  const { t } = useTranslation('plan');
  const subjectId = route.params?.subjectId;
  const { shown, count, parts, offset, setOffset, move, edited, save, guard } = useReorder(subjectId);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <Screen
      list
      header={<Header title={t(subjectId ? 'reorder.chapters' : 'reorder.subjects')} onBack={navigation.goBack} />}
      footer={
        <SaveBar label={t('reorder.save')} disabled={!edited} busy={save.busy} error={save.error} onPress={save.run} />
      }
    >
      <Animated.ScrollView ref={scroller} contentContainerStyle={[layout.page, layout.stack]}>
        {count > 0 ? <Txt tone="secondary">{t('reorder.hint')}</Txt> : <Notice text={t('subjects.gone')} />}
        {parts.length > 1 && (
          <Pills
            label={t('reorder.part')}
            choices={parts.map((part) => ({ value: part.first - 1, label: t('reorder.range', part) }))}
            value={offset}
            onChange={setOffset}
          />
        )}
        <Sortable.Grid
          key={offset}
          customHandle
          data={shown}
          rowGap={space.sm}
          scrollableRef={scroller}
          activeItemScale={1.03}
          overDrag="vertical"
          renderItem={({ item, index }) => (
            <MovableRow
              title={item.title}
              index={offset + index}
              count={count}
              farFromTop={offset > 0}
              onMove={(to) => move(offset + index, to)}
            />
          )}
          onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && move(offset + fromIndex, offset + toIndex)}
        />
      </Animated.ScrollView>
      {guard.asking && <DiscardDialog onAnswer={guard.answer} />}
    </Screen>
  );
}
