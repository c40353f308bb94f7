import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerSheet } from '../../store/practice/sheets.ts';
import { styles } from '../../styles/practice/QuestionMap.styles.ts';
import { Button } from '../ui/Button.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  sheet: AnswerSheet;
  onPick: (index: number) => void;
  onFinish: () => void;
  onClose: () => void;
}

export function QuestionMap({ sheet: { attempt, revisit }, onPick, onFinish, onClose }: Props) {
  const { t } = useTranslation('practice');
  return (
    <Sheet title={t('test.map')} onClose={onClose}>
      <View style={styles.grid}>
        {attempt.questions.map(({ id, chosenIndex }, index) => {
          const answered = chosenIndex !== null;
          const marked = revisit.includes(id);
          const tone = answered ? 'onAction' : 'main';
          const states = [
            t(`test.mapState.${answered ? 'answered' : 'blank'}`),
            ...(marked ? [t('test.mapState.revisit')] : []),
          ];
          return (
            <Tappable
              key={id}
              aria-label={t('test.mapQuestion', { number: index + 1, state: states.join(', ') })}
              onPress={() => onPick(index)}
              style={[styles.cell, answered && styles.answered]}
            >
              <Txt kind="row" tone={tone}>
                {index + 1}
              </Txt>
              {marked && <Icon name="flag" size={14} tone={tone} />}
            </Tappable>
          );
        })}
      </View>
      <Txt kind="caption" tone="secondary">
        {t('test.mapKey')}
      </Txt>
      <Button kind="outline" label={t('test.finishTest')} onPress={onFinish} />
    </Sheet>
  );
}
