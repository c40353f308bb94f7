import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BuiltInChoices } from '../../hooks/practice/useBuiltInChoices.ts';
import { styles } from '../../styles/practice/Home.styles.ts';
import { Card } from '../ui/Card.tsx';
import { CheckRow } from '../ui/CheckRow.tsx';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Pills } from '../ui/Pills.tsx';
import { Sheet } from '../ui/Sheet.tsx';

/** The unit of a large chapter, and theory or calculations where it has both. */
export function QuestionChoices({
  builtIn: { units, unit, setUnitId, mixes, mix, setMix },
}: {
  builtIn: BuiltInChoices;
}) {
  const { t } = useTranslation('practice');
  const [picking, setPicking] = useState(false);
  function pick(id?: string) {
    setUnitId(id);
    setPicking(false);
  }
  return (
    <>
      {units.length > 0 && (
        <Card style={styles.topic}>
          <LinkRow
            title={unit?.title ?? t('setUp.wholeChapter')}
            detail={t('setUp.unitChange')}
            onPress={() => setPicking(true)}
          />
        </Card>
      )}
      {mixes.length > 1 && (
        <FieldFrame label={t('setUp.mixLabel')}>
          <Pills
            label={t('setUp.mixLabel')}
            choices={mixes.map((value) => ({ value, label: t(`setUp.mix.${value}`) }))}
            value={mix}
            onChange={setMix}
          />
        </FieldFrame>
      )}
      {picking && (
        <Sheet title={t('setUp.unitSheet')} onClose={() => setPicking(false)}>
          <View role="radiogroup" aria-label={t('setUp.unitSheet')}>
            {[{ id: undefined, title: t('setUp.wholeChapter') }, ...units].map(({ id, title }) => (
              <CheckRow key={title} role="radio" title={title} checked={id === unit?.id} onPress={() => pick(id)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
