import type { AttemptResult } from '@cma/core/api/practice.ts';
import { EXAM_PACE_SECONDS, percentOf } from '@cma/core/practice/scoring.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Score.styles.ts';
import { tint } from '../../styles/tokens.ts';
import { formatSeconds } from '../../utils/dates.ts';
import { Card } from '../ui/Card.tsx';
import { Ring } from '../ui/Ring.tsx';
import { Txt } from '../ui/Txt.tsx';

export function ScoreSummary({ result }: { result: AttemptResult }) {
  const { t } = useTranslation(['review', 'practice']);
  const { correct, questionCount: total, points, firstOfDay, seconds, level, source } = result;
  const chips = [
    { tone: 'good', value: correct, label: t('right') },
    { tone: 'bad', value: total - correct, label: t('wrong') },
    { tone: 'accent', value: `${percentOf(correct, total)}%`, label: t('percent') },
  ] as const;
  const facts = [
    [t('points'), t('pointsValue', { points })],
    [
      t('time'),
      t('timeValue', { taken: formatSeconds(seconds), allowed: formatSeconds(total * EXAM_PACE_SECONDS[level]) }),
    ],
    [t('source'), t(`practice:source.${source}`)],
  ];
  return (
    <View style={layout.stack}>
      <Ring share={correct / total} size={168}>
        <Txt kind="hero" maxFontSizeMultiplier={1.6} testID="score">
          {t('score', { correct, total })}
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
            {t('noPoints')}
          </Txt>
        )}
      </Card>
    </View>
  );
}
