import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { looks, styles } from '../../styles/practice/Options.styles.ts';
import { Icon } from '../ui/Icon.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';
import { letterOf } from './letters.ts';

interface Props {
  options: string[];
  chosenIndex: number | null;
  /** Given once the question is marked. */
  correctIndex?: number;
  /** Left out when the choice can no longer change. */
  onChoose?: (index: number) => void;
}

function stateOf(index: number, { chosenIndex, correctIndex }: Props): keyof typeof looks {
  if (correctIndex === undefined) return index === chosenIndex ? 'chosen' : 'waiting';
  if (index === correctIndex) return 'right';
  return index === chosenIndex ? 'wrong' : 'rest';
}

export function Options(props: Props) {
  const { t } = useTranslation('practice');
  const { options, chosenIndex, onChoose } = props;
  return (
    <View role="radiogroup" aria-label={t('test.options')} style={styles.list}>
      {options.map((text, index) => {
        const state = stateOf(index, props);
        const look = looks[state];
        const chosen = index === chosenIndex;
        const mark =
          state === 'right' || state === 'wrong'
            ? t(`test.mark.${state === 'right' && chosen ? 'rightChosen' : state}`)
            : null;
        return (
          <Tappable
            key={index}
            role="radio"
            aria-checked={chosen}
            aria-label={t(mark ? 'test.markedOption' : 'test.option', { letter: letterOf(index), text, mark })}
            disabled={!onChoose}
            onPress={() => onChoose?.(index)}
            style={[styles.option, look.box]}
          >
            <View style={[layout.centered, styles.tile, look.tile]}>
              <Txt kind="counter" tone={look.letter}>
                {letterOf(index)}
              </Txt>
            </View>
            <View style={layout.fill}>
              <Txt kind="option" tone={look.text}>
                {text}
              </Txt>
              {mark && (
                <Txt kind="caption" tone={look.text}>
                  {mark}
                </Txt>
              )}
            </View>
            {mark && <Icon name={state === 'right' ? 'checkmark-circle' : 'close-circle'} size={22} tone={look.text} />}
          </Tappable>
        );
      })}
    </View>
  );
}
