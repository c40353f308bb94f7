import type { AttemptSummary } from '@cma/core/api/practice.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTestsInHand, type TestInHand } from '../../hooks/practice/useTestsInHand.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import type { TestWish } from '../../store/practice/generation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Home.styles.ts';
import { formatInstant } from '../../utils/dates.ts';
import { Button } from '../ui/Button.tsx';
import { Card } from '../ui/Card.tsx';
import { Dialog } from '../ui/Dialog.tsx';
import { Icon } from '../ui/Icon.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Notice } from '../ui/Notice.tsx';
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
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useAppNavigation();
  const { tests, creating, discard } = useTestsInHand();
  const [showAll, setShowAll] = useState(false);
  const [discarding, setDiscarding] = useState<AttemptSummary | null>(null);
  const [latest, ...older] = tests;

  function cardOf({ attempt: { id, kind, chapterTitle, questionCount: total, startedAt }, sheet }: TestInHand) {
    const answered = sheet?.attempt.questions.filter(({ chosenIndex }) => chosenIndex !== null).length;
    const standing = !sheet ? 'begun' : sheet.handedIn ? 'awaitingScore' : 'answered';
    return {
      title: t(`titled.${kind}`, { title: chapterTitle }),
      detail: t(`home.${standing}`, { answered, total, time: formatInstant(startedAt) }),
      onPress: () => navigation.navigate('Attempt', { attemptId: id }),
    };
  }
  function openSetUp(order: TestWish) {
    if (order.kind === 'mock') navigation.navigate('MockSetUp', { subjectId: order.subjectId });
    else navigation.navigate('TestSetUp', { chapterId: order.chapterId });
  }
  function confirm(id: string) {
    setDiscarding(null);
    discard(id);
  }

  return (
    <>
      {creating?.status === 'working' && (
        <InHandCard title={creating.title} detail={t('home.creating')} onPress={() => openSetUp(creating.order)} />
      )}
      {creating?.status === 'failed' && (
        <Notice tone="bad" text={t('home.notCreated', { title: creating.title })}>
          <Button kind="text" label={t('home.seeWhy')} onPress={() => openSetUp(creating.order)} />
        </Notice>
      )}
      {latest && (
        <View>
          <InHandCard {...cardOf(latest)} />
          <View style={layout.spread}>
            {!latest.sheet?.handedIn && (
              <Button
                kind="text"
                icon="trash-outline"
                label={t('discard.action')}
                onPress={() => setDiscarding(latest.attempt)}
              />
            )}
            {older.length > 0 && (
              <Button
                kind="text"
                icon={showAll ? 'chevron-up' : 'chevron-down'}
                label={t('home.moreUnfinished', { count: older.length })}
                onPress={() => setShowAll(!showAll)}
              />
            )}
          </View>
          {showAll &&
            older.map((test) => (
              <View key={test.attempt.id} style={[layout.tightRow, layout.hairline]}>
                <View style={layout.fill}>
                  <LinkRow {...cardOf(test)} />
                </View>
                {!test.sheet?.handedIn && (
                  <IconButton
                    icon="trash-outline"
                    label={t('discard.named', { title: test.attempt.chapterTitle })}
                    onPress={() => setDiscarding(test.attempt)}
                  />
                )}
              </View>
            ))}
        </View>
      )}
      {discarding && (
        <Dialog
          icon="trash-outline"
          tone="bad"
          title={t('discard.title')}
          text={t('discard.text', { title: discarding.chapterTitle })}
          cancel={{ label: t('common:cancel'), onPress: () => setDiscarding(null) }}
          confirm={{ kind: 'danger', label: t('discard.confirm'), onPress: () => confirm(discarding.id) }}
        />
      )}
    </>
  );
}
