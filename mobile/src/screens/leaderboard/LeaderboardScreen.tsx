import { BOARD, BOARD_SCOPES } from '@cma/core/api/leaderboard.ts';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { RankRow } from '../../components/leaderboard/RankRow.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Loading } from '../../components/ui/Loading.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Pills } from '../../components/ui/Pills.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useLeaderboard } from '../../hooks/leaderboard/useLeaderboard.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/leaderboard/Leaderboard.styles.ts';
import { formatInstant } from '../../utils/dates.ts';

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>) {
  const { t } = useTranslation(['leaderboard', 'common']);
  const { scope, setScope, board, error, online, pinned, refresh } = useLeaderboard();
  const problem = online ? error : t('offline');

  const header = (
    <Header title={t('common:leaderboard')} onBack={navigation.goBack}>
      <IconButton icon="refresh-outline" label={t('refresh')} disabled={refresh.busy} onPress={refresh.run} />
    </Header>
  );
  const top = (
    <View style={layout.stack}>
      <Pills
        label={t('scope.label')}
        choices={BOARD_SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {board && (
        <>
          {problem && (
            <Notice icon="cloud-offline-outline" text={t('copy', { problem, time: formatInstant(board.fetchedAt) })} />
          )}
          {!board.me && (
            <Notice tone="info" icon="eye-off-outline" text={t('hidden')}>
              <Button kind="text" label={t('openSettings')} onPress={() => navigation.navigate('Settings')} />
            </Notice>
          )}
          {board.me && <Txt kind="strong">{t('yourRank', { rank: board.me.rank })}</Txt>}
          <Txt kind="caption" tone="secondary">
            {t('period', { days: BOARD.days })}
            {!problem && ` · ${t('updated', { time: formatInstant(board.fetchedAt) })}`}
          </Txt>
        </>
      )}
    </View>
  );
  const empty = board ? (
    <EmptyState icon="trophy-outline" title={t('empty')} text={t('emptyText')} />
  ) : (
    <Loading error={problem} onRetry={refresh.run} />
  );

  return (
    <Screen list header={header} footer={pinned && <RankRow row={pinned} />}>
      <FlatList
        // A new list for each board, so that it opens at the top.
        key={scope}
        data={board?.rows}
        renderItem={({ item }) => <RankRow row={item} />}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        contentContainerStyle={[layout.page, styles.list]}
        ListHeaderComponent={top}
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}
