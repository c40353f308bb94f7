import { REVIEW_LENGTH } from '@cma/core/practice/question.ts';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDueMistakes } from '../../hooks/practice/useDueMistakes.ts';
import { layout } from '../../styles/layout.ts';
import { color } from '../../styles/tokens.ts';
import { Card } from '../ui/Card.tsx';
import { Disc } from '../ui/Disc.tsx';
import { Icon } from '../ui/Icon.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Tappable } from '../ui/Tappable.tsx';

/** Starts the review of mistakes. Draws nothing when none is due. */
export function DueMistakes() {
  const { t } = useTranslation('practice');
  const { count, start } = useDueMistakes();
  if (count === 0) return null;
  return (
    <Tappable aria-busy={start.busy} onPress={start.run}>
      <Card style={layout.row}>
        <Disc icon="repeat" size={40} tone="accent" />
        <RowText
          title={t('due.title', { count })}
          detail={t(count > REVIEW_LENGTH ? 'due.some' : 'due.all', { length: REVIEW_LENGTH })}
        />
        {start.busy ? (
          <ActivityIndicator color={color.action} aria-hidden />
        ) : (
          <Icon name="chevron-forward" size={18} tone="faint" />
        )}
      </Card>
    </Tappable>
  );
}
