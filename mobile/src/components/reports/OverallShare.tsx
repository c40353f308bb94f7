import type { SyllabusShare } from '@cma/core/progress/reports.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Card } from '../ui/Card.tsx';
import { Heading } from '../ui/Heading.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Txt } from '../ui/Txt.tsx';

export function OverallShare({ percent, doneMinutes, totalMinutes }: SyllabusShare) {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <Heading>{t('syllabus.title')}</Heading>
      <View style={layout.spread}>
        <Txt kind="hero" testID="completion">{`${percent}%`}</Txt>
        <Txt kind="counter" tone="secondary">
          {t('syllabus.share', { done: formatMinutes(doneMinutes), total: formatMinutes(totalMinutes) })}
        </Txt>
      </View>
      <ProgressBar label={t('syllabus.title')} value={percent} max={100} height={8} />
      <Txt kind="caption" tone="secondary">
        {t('syllabus.rule')}
      </Txt>
    </Card>
  );
}
