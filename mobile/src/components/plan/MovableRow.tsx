import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/plan/Plan.styles.ts';
import { Icon } from '../ui/Icon.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  title: string;
  index: number;
  count: number;
  /** The top is in another part of the list, where no drag can reach it. */
  farFromTop: boolean;
  onMove: (to: number) => void;
}

/** The handle serves thumbs and mice, and the arrows serve keyboards and screen readers. */
export function MovableRow({ title, index, count, farFromTop, onMove }: Props) {
  const { t } = useTranslation('plan');
  return (
    <View testID="movable" style={styles.movable}>
      <Sortable.Handle>
        <View testID="handle" style={[layout.centered, styles.handle]}>
          <Icon name="reorder-three-outline" size={24} tone="faint" />
        </View>
      </Sortable.Handle>
      <View style={layout.fill}>
        <Txt kind="row">{title}</Txt>
        <View style={styles.arrows}>
          <Txt kind="detail" tone="secondary" style={layout.fill}>
            {t('reorder.place', { place: index + 1, count })}
          </Txt>
          {farFromTop && (
            <IconButton icon="push-outline" label={t('reorder.top', { title })} onPress={() => onMove(0)} />
          )}
          <IconButton
            icon="arrow-up"
            label={t('reorder.up', { title })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('reorder.down', { title })}
            disabled={index === count - 1}
            onPress={() => onMove(index + 1)}
          />
        </View>
      </View>
    </View>
  );
}
