import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/ui/Field.styles.ts';
import { Txt } from './Txt.tsx';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, with its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldText & { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <Txt kind="strong">{label}</Txt>
      {children}
      {error ? (
        <Txt kind="caption" tone="bad" role="alert">
          {error}
        </Txt>
      ) : (
        hint && (
          <Txt kind="caption" tone="secondary">
            {hint}
          </Txt>
        )
      )}
    </View>
  );
}
