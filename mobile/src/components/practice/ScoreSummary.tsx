import type { AttemptResult } from '@cma/core/api/practice.ts';
import { MOCK_PAPER } from '@cma/core/practice/mock.ts';
import { percentOf } from '@cma/core/practice/scoring.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePace } from '../../hooks/practice/usePace.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Score.styles.ts';
import { tint } from '../../styles/tokens.ts';
import { formatSeconds } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Card } from '../ui/Card.tsx';
import { Ring } from '../ui/Ring.tsx';
import { Txt } from '../ui/Txt.tsx';

export function ScoreSummary({ result }: { result: AttemptResult }) {
  const { t } = useTranslation(['review', 'practice']);
  const { kind, correct, questionCount: total, points, firstOfDay, seconds, level, source } = result;
  const pace = usePace();
  const taken = formatSeconds(seconds);
  const chips = [
    { tone: 'good', value: correct, label: t('right') },
    { tone: 'bad', value: total - correct, label: t('wrong') },
    { tone: 'accent', value: `${percentOf(correct, total)}%`, label: t('percent') },
  ] as const;
  const facts = [
    ...(kind === 'review' ? [] : [[t('points'), t('pointsValue', { points })]]),
    [
      t('time'),
      kind === 'mock'
        ? t('mock.time', { taken, allowed: formatMinutes(MOCK_PAPER[level].minutes) })
        : t('practice:test.pace', { taken, aim: formatMinutes(Math.round((total * pace) / 60)) }),
    ],
    [t('source'), t(`practice:source.${source}`)],
  ];
  return (
    <View style={layout.stack}>
      <Ring share={correct / total} size={168}>
        <Txt kind="hero" maxFontSizeMultiplier={1.6} testID="score">
          {correct}
          <Txt kind="figure" tone="secondary" maxFontSizeMultiplier={1.6} style={styles.outOf}>
            {t('outOf', { total })}
          </Txt>
        </Txt>
      </Ring>
      <View style={styles.chips}>
        {chips.map(({ tone, value, label }) => (
          <View key={tone} accessible style={[styles.chip, tint[tone]]}>
            <Txt kind="figure" tone={tone}>
              {value}
            </Txt>
            <Txt kind="pill" tone={tone}>
              {label}
            </Txt>
          </View>
        ))}
      </View>
      <Card>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={layout.spread}>
            <Txt tone="secondary">{label}</Txt>
            <Txt kind="strong" style={layout.shrink}>
              {value}
            </Txt>
          </View>
        ))}
        {!firstOfDay && (
          <Txt kind="caption" tone="secondary">
            {t(`noPoints.${kind}`)}
          </Txt>
        )}
      </Card>
    </View>
  );
}
