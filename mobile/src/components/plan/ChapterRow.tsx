import type { Chapter } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/plan/Plan.styles.ts';
import { color } from '../../styles/tokens.ts';
import { formatHours } from '../../utils/duration.ts';
import { Icon } from '../ui/Icon.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Tappable } from '../ui/Tappable.tsx';

interface Props {
  chapter: Chapter;
  marking: boolean;
  disabled: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

export function ChapterRow({ chapter, marking, disabled, onToggle, onEdit }: Props) {
  const { t } = useTranslation('plan');
  const { title, estHours, difficulty, status } = chapter;
  const done = status === 'done';
  const detail = t('chapters.detail', { hours: formatHours(estHours), difficulty });
  return (
    <View testID="chapter" style={[layout.tightRow, layout.hairline]}>
      <Tappable
        role="checkbox"
        aria-label={t('chapters.complete', { title })}
        aria-checked={done}
        aria-busy={marking}
        disabled={disabled}
        onPress={() => !marking && onToggle()}
        style={styles.tick}
      >
        {marking ? (
          <ActivityIndicator color={color.action} aria-hidden />
        ) : (
          <Icon name={done ? 'checkbox' : 'square-outline'} size={24} tone={done ? 'main' : 'faint'} />
        )}
      </Tappable>
      <View style={layout.fill}>
        <LinkRow
          title={title}
          detail={status === 'not_started' ? detail : `${detail} · ${t(`chapters.status.${status}`)}`}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
