import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnswering } from '../../hooks/practice/useAnswering.ts';
import type { AnswerSheet, SheetQuestion } from '../../store/practice/sheets.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { Dialog } from '../ui/Dialog.tsx';
import { Header } from '../ui/Header.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Pace } from './Pace.tsx';
import { QuestionMap } from './QuestionMap.tsx';
import { QuestionPage } from './QuestionPage.tsx';

interface Props {
  sheet: AnswerSheet;
  question: SheetQuestion;
  onLeave: () => void;
}

export function AnsweringView({ sheet, question, onLeave }: Props) {
  const { t } = useTranslation('practice');
  const { attempt, index, revisit } = sheet;
  const test = useAnswering(sheet, question);
  const answered = question.chosenIndex !== null;
  const unsettled = [
    test.blankCount > 0 && t('test.blanks', { count: test.blankCount }),
    revisit.length > 0 && t('test.marked', { count: revisit.length }),
  ];

  const header = (
    <Header title={attempt.chapterTitle} onBack={onLeave}>
      <IconButton icon="grid-outline" label={t('test.map')} onPress={() => test.setOverlay('map')} />
    </Header>
  );
  const footer = (
    <View style={layout.row}>
      <IconButton ringed icon="chevron-back" label={t('test.previous')} disabled={index === 0} onPress={test.back} />
      <View style={layout.fill}>
        <Button
          kind={answered || test.last ? 'solid' : 'outline'}
          label={t(test.last ? 'test.finish' : answered ? 'test.next' : 'test.skip')}
          onPress={test.forward}
        />
      </View>
    </View>
  );

  return (
    <QuestionPage
      header={header}
      status={<Pace sheet={sheet} />}
      footer={footer}
      question={question}
      index={index}
      total={attempt.questionCount}
      onChoose={test.locked ? undefined : test.choose}
    >
      {test.locked &&
        !question.key &&
        (test.stalled ? (
          <Notice icon="cloud-offline-outline" text={t('test.willFollow')} />
        ) : (
          <Txt tone="secondary">{t('test.checking')}</Txt>
        ))}
      <View style={layout.spread}>
        <Button
          kind="text"
          icon={test.marked ? 'flag' : 'flag-outline'}
          label={t(test.marked ? 'test.revisiting' : 'test.revisit')}
          onPress={test.toggleRevisit}
        />
        {answered && !test.locked && <Button kind="text" label={t('test.clear')} onPress={() => test.choose(null)} />}
      </View>
      {test.overlay === 'map' && (
        <QuestionMap sheet={sheet} onPick={test.goTo} onFinish={test.finish} onClose={() => test.setOverlay(null)} />
      )}
      {test.overlay === 'confirm' && (
        <Dialog
          icon="help-outline"
          title={t('test.confirmTitle')}
          text={unsettled.filter(Boolean).join(' ')}
          cancel={{ label: t('test.goBack'), onPress: test.goToFirstOpen }}
          confirm={{ label: t('test.finishAnyway'), onPress: test.handIn }}
        />
      )}
    </QuestionPage>
  );
}
