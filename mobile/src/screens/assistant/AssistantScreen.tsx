import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { DeleteThreadDialog } from '../../components/assistant/DeleteThreadDialog.tsx';
import { ThreadRow } from '../../components/assistant/ThreadRow.tsx';
import { TabHeader } from '../../components/shell/TabHeader.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { Loading } from '../../components/ui/Loading.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useThreads } from '../../hooks/assistant/useThreads.ts';
import { layout } from '../../styles/layout.ts';

export function AssistantScreen() {
  const { t } = useTranslation('assistant');
  const { rows, loaded, noModel, online, error, refresh, removing, setRemoving, remove, open } = useThreads();
  return (
    <Screen
      list
      header={<TabHeader tab="Assistant" />}
      footer={<Button icon="add" label={t('new')} onPress={() => open()} />}
    >
      <FlatList
        data={rows}
        tabIndex={0}
        contentContainerStyle={layout.page}
        renderItem={({ item }) => (
          <ThreadRow thread={item} onOpen={() => open(item.id)} onDelete={() => setRemoving(item)} />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            {!online && <Notice icon="cloud-offline-outline" text={t('offline')} />}
            {online && error && (loaded || rows.length > 0) && <Notice text={error} />}
            {noModel && <Notice tone="info" text={t('noModel')} />}
          </View>
        }
        ListEmptyComponent={
          loaded || !online ? (
            <EmptyState icon="chatbubbles-outline" title={t('empty')} text={t('emptyText')} />
          ) : (
            <Loading error={error} onRetry={refresh} />
          )
        }
      />
      {removing && <DeleteThreadDialog thread={removing} remove={remove} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}
