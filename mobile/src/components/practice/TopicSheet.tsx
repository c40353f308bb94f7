import { LEVELS } from '@cma/core/api/fields.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { CheckRow } from '../ui/CheckRow.tsx';
import { Field } from '../ui/Field.tsx';
import { Pills } from '../ui/Pills.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Txt } from '../ui/Txt.tsx';

export function TopicSheet({
  setUp: { level: own, topic, topics, chooseTopic, setPickingTopic },
}: {
  setUp: TestSetUp;
}) {
  const { t } = useTranslation(['practice', 'common']);
  const [level, setLevel] = useState(topic?.level ?? own);
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const found = topics.filter(
    (each) => each.level === level && words.every((word) => each.title.toLowerCase().includes(word)),
  );
  function pick(id: string) {
    setPickingTopic(false);
    void chooseTopic.run(id);
  }
  return (
    <Sheet title={t('setUp.topicSheet')} onClose={() => setPickingTopic(false)}>
      <Field label={t('setUp.topicSearch')} value={query} onChangeText={setQuery} inputMode="search" />
      <Pills
        label={t('setUp.topicLevel')}
        choices={LEVELS.map((value) => ({ value, label: t(`common:level.${value}`) }))}
        value={level}
        onChange={setLevel}
      />
      {found.length === 0 && <Txt tone="secondary">{t('setUp.noTopicFound')}</Txt>}
      <View role="radiogroup" aria-label={t('setUp.topicSheet')}>
        {found.map(({ id, title }) => (
          <CheckRow key={id} role="radio" title={title} checked={id === topic?.id} onPress={() => pick(id)} />
        ))}
      </View>
    </Sheet>
  );
}
