import { RECENT_ANSWERS } from '@cma/core/api/practiceOverview.ts';
import { percentOf } from '@cma/core/practice/scoring.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaperStandings, type PaperStanding } from '../../hooks/reports/usePaperStandings.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { formatDay } from '../../utils/dates.ts';
import { AccuracyBadge } from '../practice/AccuracyBadge.tsx';
import { Card } from '../ui/Card.tsx';
import { Heading } from '../ui/Heading.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Txt } from '../ui/Txt.tsx';
import { ChartPanel } from './ChartPanel.tsx';
import { PairedFigures } from './PairedFigures.tsx';

function MockScores({ mocks }: Pick<PaperStanding, 'mocks'>) {
  const { t } = useTranslation('reports');
  const points = mocks.map(({ day, correct, total }) => ({
    label: formatDay(day, 'short'),
    value: percentOf(correct, total),
  }));
  const scores = t('papers.mocks', { scores: points.map((point) => t('papers.mock', point)).join(', ') });
  return (
    <>
      {points.length > 1 && (
        <ChartPanel height={140}>
          {({ TrendLine }, size) => (
            <TrendLine {...size} data={points} leastTop={100} accessibilityLabel={t('papers.chart')} />
          )}
        </ChartPanel>
      )}
      <Txt kind="detail" tone="secondary">
        {points.length > 0 ? scores : t('papers.noMock')}
      </Txt>
    </>
  );
}

export function PaperStandings() {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const papers = usePaperStandings();
  const untested = papers.filter(({ accuracyPercent }) => accuracyPercent === null);
  if (papers.length === 0) return null;
  return (
    <View style={layout.stack}>
      <Heading>{t('papers.title')}</Heading>
      {papers
        .filter((paper) => !untested.includes(paper))
        .map(({ id, title, accuracyPercent, untestedPercent, mocks, weakest }) => (
          <Card key={id} testID="paper-standing">
            <Txt kind="cardTitle">{title}</Txt>
            <PairedFigures
              figures={[
                { label: t('papers.accuracy'), value: `${accuracyPercent}%` },
                { label: t('papers.untested'), value: `${untestedPercent}%` },
              ]}
            />
            <MockScores mocks={mocks} />
            {weakest.length > 0 && (
              <View>
                <Heading>{t('papers.weakest')}</Heading>
                {weakest.map(({ chapterId, title: chapter, correct, total }) => (
                  <LinkRow
                    key={chapterId}
                    title={chapter}
                    onPress={() => navigation.navigate('TestSetUp', { chapterId })}
                  >
                    <AccuracyBadge correct={correct} total={total} />
                  </LinkRow>
                ))}
              </View>
            )}
          </Card>
        ))}
      {untested.length > 0 && (
        <Txt tone="secondary">{t('papers.noTest', { titles: untested.map(({ title }) => title).join('; ') })}</Txt>
      )}
      {untested.length < papers.length && (
        <Txt kind="caption" tone="secondary">
          {t('papers.rule', { recent: RECENT_ANSWERS })}
        </Txt>
      )}
    </View>
  );
}
