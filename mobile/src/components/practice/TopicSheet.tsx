import { LEVELS } from '@cma/core/api/fields.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { CheckRow } from '../ui/CheckRow.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Sheet } from '../ui/Sheet.tsx';

export function TopicSheet({
  setUp: { level: own, topic, topics, chooseTopic, setPickingTopic },
}: {
  setUp: TestSetUp;
}) {
  const { t } = useTranslation(['practice', 'common']);
  function pick(id: string) {
    setPickingTopic(false);
    void chooseTopic.run(id);
  }
  return (
    <Sheet title={t('setUp.topicSheet')} onClose={() => setPickingTopic(false)}>
      {[own, ...LEVELS.filter((level) => level !== own)].map((level) => (
        <View key={level}>
          <Heading>{t(`common:level.${level}`)}</Heading>
          <View role="radiogroup" aria-label={t(`common:level.${level}`)}>
            {topics
              .filter((each) => each.level === level)
              .map(({ id, title }) => (
                <CheckRow key={id} role="radio" title={title} checked={id === topic?.id} onPress={() => pick(id)} />
              ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
