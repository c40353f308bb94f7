import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { useReorder } from '../../hooks/plan/useReorder.ts';
import { layout } from '../../styles/layout.ts';
import { space } from '../../styles/tokens.ts';
import { MovableRow } from './MovableRow.tsx';

interface Props {
  order: ReturnType<typeof useReorder>;
  top: ReactNode;
}

/** Load it with `import()`: its gesture and animation libraries are large, and nothing else uses them. */
export default function SortableRows({ order: { shown, count, offset, move }, top }: Props) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroller} contentContainerStyle={[layout.page, layout.stack]}>
        {top}
        <Sortable.Grid
          key={offset}
          customHandle
          // By default a press must stay still for 200 ms first, so a handle that is simply pulled does nothing.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          data={shown}
          rowGap={space.sm}
          scrollableRef={scroller}
          activeItemScale={1.03}
          overDrag="vertical"
          renderItem={({ item, index }) => (
            <MovableRow
              title={item.title}
              index={offset + index}
              count={count}
              farFromTop={offset > 0}
              onMove={(to) => move(offset + index, to)}
            />
          )}
          onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && move(offset + fromIndex, offset + toIndex)}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}
