import type { Subject } from '@cma/core/api/records.ts';
import type { SyllabusShare } from '@cma/core/progress/reports.ts';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/reports/Reports.styles.ts';
import { subjectColor } from '../../styles/tokens.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Heading } from '../ui/Heading.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Txt } from '../ui/Txt.tsx';
import { ChartPanel } from './ChartPanel.tsx';

/** A chart holds no more, so that each bar stays near its name. */
const BARS_PER_CHART = 8;
const HEIGHT = { bar: 24, axes: 54 };

/** A, B … Z, AA, AB. */
const lettered = (index: number): string =>
  (index < 26 ? '' : lettered(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Names are too long for an axis, so a bar has its paper's number or a letter, and a list under them gives the names. */
export function SubjectShares({ subjects }: { subjects: (Subject & SyllabusShare)[] }) {
  const { t } = useTranslation('reports');
  const typed = subjects.filter(({ paper }) => paper === null);
  const bars = subjects.map((subject) => ({
    ...subject,
    label: subject.paper ?? lettered(typed.indexOf(subject)),
    fill: subjectColor(subject.position),
  }));
  const groups = Array.from({ length: Math.ceil(bars.length / BARS_PER_CHART) }, (_, index) =>
    bars.slice(index * BARS_PER_CHART, (index + 1) * BARS_PER_CHART),
  );

  return (
    <View style={layout.stack}>
      <Heading>{t('subjects.title')}</Heading>
      {groups.map((group, index) => (
        <Fragment key={index}>
          <ChartPanel height={HEIGHT.axes + HEIGHT.bar * group.length}>
            {({ PercentBars }, size) => <PercentBars {...size} data={group} accessibilityLabel={t('subjects.chart')} />}
          </ChartPanel>
          {group.map(({ id, label, fill, title, percent, doneMinutes, totalMinutes }) => (
            <View key={id} accessible testID="subject-share" style={layout.row}>
              <View style={[styles.key, { borderColor: fill }]}>
                <Txt kind="counter">{label}</Txt>
              </View>
              <RowText
                title={title}
                detail={t('subjects.share', {
                  percent,
                  done: formatMinutes(doneMinutes),
                  total: formatMinutes(totalMinutes),
                })}
              />
            </View>
          ))}
        </Fragment>
      ))}
    </View>
  );
}
