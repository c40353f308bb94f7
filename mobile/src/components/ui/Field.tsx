import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { ink } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/Field.styles.ts';
import { FieldFrame, type FieldText } from './FieldFrame.tsx';

export type FieldProps = FieldText & Omit<TextInputProps, 'style'>;

export function Field({ label, hint, error, ...input }: FieldProps & { ref?: Ref<TextInput> }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={ink.faint}
        {...input}
        style={[
          styles.box,
          styles.text,
          input.multiline && input.numberOfLines !== 1 && styles.tall,
          !!error && styles.faulty,
        ]}
      />
    </FieldFrame>
  );
}
