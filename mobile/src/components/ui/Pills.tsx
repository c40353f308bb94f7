import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Pills.styles.ts';
import { Tappable } from './Tappable.tsx';
import { Txt } from './Txt.tsx';

interface Props<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice out of a few short ones. */
export function Pills<Value extends string | number>({ label, choices, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={layout.shrink}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Txt kind="pill" tone={chosen ? 'onAction' : 'main'}>
                {choice.label}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
