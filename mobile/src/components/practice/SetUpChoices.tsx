import type { Chapter } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import type { TestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { styles } from '../../styles/practice/Home.styles.ts';
import { Card } from '../ui/Card.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Notice } from '../ui/Notice.tsx';
import { RowText } from '../ui/RowText.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { Tiles } from '../ui/Tiles.tsx';
import { QuestionChoices } from './QuestionChoices.tsx';
import { TopicSheet } from './TopicSheet.tsx';

const SOURCES = ['model', 'builtIn'] as const;

export function SetUpChoices({ chapter, setUp }: { chapter: Chapter; setUp: TestSetUp }) {
  const { t } = useTranslation('practice');
  const { choices, topic, pace } = setUp;
  const described = (value: (typeof SOURCES)[number]) => ({
    value,
    title: t(`source.${value}`),
    detail: t(`setUp.sourceDetail.${value}`),
  });
  return (
    <>
      {choices.source === 'builtIn' && <QuestionChoices builtIn={setUp.builtIn} />}
      <Tiles
        across
        label={t('setUp.length')}
        choices={choices.lengths.map((value) => ({
          value,
          title: String(value),
          detail: t('setUp.lengthDetail', { minutes: Math.round((value * pace) / 60) }),
        }))}
        value={choices.length}
        onChange={choices.setLength}
      />
      <SwitchRow
        title={t('setUp.instant')}
        detail={t('setUp.instantDetail')}
        value={choices.instantAnswers}
        onChange={choices.setInstantAnswers}
      />
      {setUp.canChooseSource ? (
        <Tiles
          label={t('setUp.sourceLabel')}
          choices={SOURCES.map(described)}
          value={choices.source}
          onChange={choices.setSource}
        />
      ) : (
        <Card style={styles.source}>
          <RowText {...described(choices.source)} />
        </Card>
      )}
      {choices.source === 'builtIn' && !chapter.fromCatalog && (
        <Card style={styles.topic}>
          <LinkRow
            title={topic ? t('setUp.topic', { topic: topic.title }) : t('setUp.topicMissing')}
            detail={t(topic ? 'setUp.topicChange' : 'setUp.topicMissingDetail')}
            onPress={() => setUp.setPickingTopic(true)}
          />
        </Card>
      )}
      {setUp.chooseTopic.error && <Notice tone="bad" text={setUp.chooseTopic.error} />}
      {setUp.pickingTopic && <TopicSheet setUp={setUp} />}
    </>
  );
}
