import type { AttemptResult } from '@cma/core/api/practice.ts';
import { FOUNDATION_PASS } from '@cma/core/practice/mock.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMockMarks } from '../../hooks/practice/useMockMarks.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Score.styles.ts';
import { Card } from '../ui/Card.tsx';
import { Heading } from '../ui/Heading.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Txt } from '../ui/Txt.tsx';

function PassLines({ marks }: { marks: number }) {
  const { t } = useTranslation('review');
  const standing = marks < FOUNDATION_PASS.paper ? 'under' : marks < FOUNDATION_PASS.overall ? 'between' : 'over';
  return (
    <>
      <View>
        <ProgressBar label={t('mock.marks', { marks, outOf: 100 })} value={marks} max={100} height={8} />
        {Object.values(FOUNDATION_PASS).map((line) => (
          <View key={line} style={[styles.passLine, { left: `${line}%` }]} />
        ))}
      </View>
      <Txt kind="strong">{t(`mock.${standing}`, FOUNDATION_PASS)}</Txt>
      <Txt kind="detail" tone="secondary">
        {t('mock.passLines', FOUNDATION_PASS)}
      </Txt>
    </>
  );
}

export function MockMarks({ result }: { result: AttemptResult }) {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const { marks, outOf, chapters, weakest } = useMockMarks(result);
  return (
    <>
      <Card>
        <Txt kind="figure">{t('mock.marks', { marks, outOf })}</Txt>
        {result.level === 'foundation' ? (
          <PassLines marks={marks} />
        ) : (
          <Txt kind="detail" tone="secondary">
            {t('mock.section', { outOf })}
          </Txt>
        )}
      </Card>
      <Card testID="marks-by-chapter">
        <Heading>{t('mock.byChapter')}</Heading>
        <View>
          {chapters.map((row) => (
            <View key={row.chapterId} accessible style={[layout.row, styles.marks]}>
              <View style={layout.fill}>
                <Txt>{row.chapter?.title ?? t('mock.deletedChapter')}</Txt>
              </View>
              <Txt kind="counter">{t('mock.chapterMarks', row)}</Txt>
            </View>
          ))}
        </View>
      </Card>
      {weakest.length > 0 && (
        <Card testID="practise-next">
          <Heading>{t('mock.weakest')}</Heading>
          <View>
            {weakest.map(({ id, title }) => (
              <LinkRow key={id} title={title} onPress={() => navigation.navigate('TestSetUp', { chapterId: id })} />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
