import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { Txt } from './Txt.tsx';

/** What a page is about, under a capital label. */
export function PageTitle({ label, title, children }: { label?: string; title: string; children?: ReactNode }) {
  return (
    <View style={layout.tight}>
      <Txt kind="capital" tone="secondary">
        {label}
      </Txt>
      <Txt kind="title" role="heading" aria-level={2}>
        {title}
      </Txt>
      {children}
    </View>
  );
}
