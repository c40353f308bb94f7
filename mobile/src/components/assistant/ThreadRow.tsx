import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListedThread } from '../../hooks/assistant/useThreads.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Row.styles.ts';
import { IconButton } from '../ui/IconButton.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Tappable } from '../ui/Tappable.tsx';

interface Props {
  thread: ListedThread;
  onOpen: () => void;
  onDelete: () => void;
}

export function ThreadRow({ thread: { title, detail }, onOpen, onDelete }: Props) {
  const { t } = useTranslation('assistant');
  return (
    <View style={[layout.row, layout.hairline]}>
      <Tappable onPress={onOpen} style={[layout.fill, styles.row]}>
        <View style={layout.row}>
          <RowText title={title} detail={detail} />
        </View>
      </Tappable>
      <IconButton icon="trash-outline" label={t('remove.action', { title })} onPress={onDelete} />
    </View>
  );
}
