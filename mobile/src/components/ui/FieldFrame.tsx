import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { styles } from '../../styles/ui/Field.styles.ts';
import { Txt } from './Txt.tsx';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint below. An error goes under the label, where no footer or keyboard can hide it. */
export function FieldFrame({ label, hint, error, children }: FieldText & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <Txt kind="strong">{label}</Txt>
      {error ? (
        <Txt kind="caption" tone="bad" role="alert">
          {error}
        </Txt>
      ) : null}
      {children}
      {hint && (
        <Txt kind="caption" tone="secondary">
          {hint}
        </Txt>
      )}
    </View>
  );
}
