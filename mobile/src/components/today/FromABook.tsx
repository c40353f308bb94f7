import { useTranslation } from 'react-i18next';
import type { TestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { useFromABook } from '../../hooks/today/useFromABook.ts';
import { Button } from '../ui/Button.tsx';
import { Card } from '../ui/Card.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  taskId: string;
  setUp: TestSetUp;
  onTicked: () => void;
}

export function FromABook({ taskId, setUp, onTicked }: Props) {
  const { t } = useTranslation('today');
  const offer = useFromABook(taskId, setUp);
  if (!offer) return null;
  return (
    <Card role="status">
      <Txt>{t('book.offer', { reason: t(`book.${offer.reason}`) })}</Txt>
      <Button
        kind="outline"
        icon="book-outline"
        label={t('book.tick')}
        onPress={() => {
          offer.tick();
          onTicked();
        }}
      />
    </Card>
  );
}
