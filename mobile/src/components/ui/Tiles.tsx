import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Tiles.styles.ts';
import { FieldFrame } from './FieldFrame.tsx';
import { Tappable } from './Tappable.tsx';
import { Txt } from './Txt.tsx';

interface Props<Value> {
  label: string;
  choices: { value: Value; title: string; detail: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Side by side, for short titles. */
  across?: boolean;
  error?: string;
}

/** One choice out of a few, each with a line that explains it. */
export function Tiles<Value extends string | number>({ label, choices, value, onChange, across, error }: Props<Value>) {
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={[styles.group, across && styles.across]}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Tappable
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[styles.tile, across && styles.narrowTile, chosen && styles.chosen]}
            >
              <Txt kind={across ? 'figure' : 'row'} tone={chosen ? 'onAction' : 'main'}>
                {choice.title}
              </Txt>
              <Txt kind="detail" tone={chosen ? 'onAction' : 'secondary'} style={across && layout.centeredText}>
                {choice.detail}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
