import type { BoardRow } from '@cma/core/api/leaderboard.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/leaderboard/Leaderboard.styles.ts';
import { MEDAL_COLORS } from '../../styles/tokens.ts';
import { Icon } from '../ui/Icon.tsx';
import { Txt } from '../ui/Txt.tsx';

export function RankRow({ row: { rank, displayName, points, streak, isMe } }: { row: BoardRow }) {
  const { t } = useTranslation('leaderboard');
  const medal = points > 0 ? MEDAL_COLORS[rank - 1] : undefined;
  const [main, quiet] = isMe ? (['onAction', 'onAction'] as const) : (['main', 'secondary'] as const);
  const name = isMe ? t('you', { name: displayName }) : displayName;

  return (
    <View
      accessible
      role="group"
      aria-label={t('row', { rank, name, points: t('points', { count: points }), streak })}
      style={[styles.row, isMe && styles.own]}
    >
      <View style={styles.rank}>
        {medal && <Icon name="medal" size={18} color={medal} />}
        <Txt kind="counter" tone={main}>
          {rank}
        </Txt>
      </View>
      <View style={[layout.fill, layout.spread]}>
        <View style={styles.name}>
          <Txt kind="row" tone={main}>
            {name}
          </Txt>
          <View style={layout.tightRow}>
            <Icon name="flame-outline" size={14} tone={quiet} />
            <Txt kind="detail" tone={quiet} style={layout.shrink}>
              {t('streak', { count: streak })}
            </Txt>
          </View>
        </View>
        <Txt kind="counter" tone={main}>
          {t('points', { count: points })}
        </Txt>
      </View>
    </View>
  );
}
