import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTestsInHand } from '../../hooks/practice/usePracticeHome.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Home.styles.ts';
import { Card } from '../ui/Card.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';

function InHandCard({ title, detail, onPress }: { title: string; detail: string; onPress: () => void }) {
  const { t } = useTranslation('practice');
  return (
    <Tappable onPress={onPress}>
      <Card style={[layout.row, styles.inHand]}>
        <View style={[layout.fill, layout.tight]}>
          <Txt kind="capital" tone="onAction">
            {t('home.inProgress')}
          </Txt>
          <Txt kind="cardTitle" tone="onAction">
            {title}
          </Txt>
          <Txt kind="detail" tone="onAction">
            {detail}
          </Txt>
        </View>
        <Icon name="arrow-forward-circle" size={32} tone="onAction" />
      </Card>
    </Tappable>
  );
}

export function TestsInHand() {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  const { sheets, creating } = useTestsInHand();
  return (
    <>
      {creating && (
        <InHandCard
          title={creating.title}
          detail={t('home.creating')}
          onPress={() => navigation.navigate('TestSetUp', { chapterId: creating.id })}
        />
      )}
      {sheets.map(({ attempt: { id, chapterTitle, questions }, handedIn }) => {
        const answered = questions.filter(({ chosenIndex }) => chosenIndex !== null).length;
        const detail = handedIn ? t('home.awaitingScore') : t('home.answered', { answered, total: questions.length });
        return (
          <InHandCard
            key={id}
            title={chapterTitle}
            detail={detail}
            onPress={() => navigation.navigate('Attempt', { attemptId: id })}
          />
        );
      })}
    </>
  );
}
