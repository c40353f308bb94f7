import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { Card } from '../ui/Card.tsx';
import { Heading } from '../ui/Heading.tsx';

export function Group({ heading, children }: { heading: string; children: ReactNode }) {
  return (
    <View style={layout.stack}>
      <Heading>{heading}</Heading>
      <Card>{children}</Card>
    </View>
  );
}
