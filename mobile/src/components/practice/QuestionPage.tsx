import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useMarkAnnouncement } from '../../hooks/practice/useMarkAnnouncement.ts';
import type { SheetQuestion } from '../../store/practice/sheets.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Question.styles.ts';
import { moveFocusTo } from '../ui/focus';
import { glideTo } from '../ui/glide.ts';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Explanation } from './Explanation.tsx';
import { Options } from './Options.tsx';
import { QuestionCard } from './QuestionCard.tsx';

interface Props {
  header: ReactNode;
  /** Across from the question's number. */
  status: ReactNode;
  footer: ReactNode;
  question: SheetQuestion;
  index: number;
  total: number;
  onChoose?: (index: number) => void;
  /** Under the options. */
  children?: ReactNode;
}

/** One question to a page, for a test and for a retry alike. */
export function QuestionPage({ header, status, footer, question, index, total, onChoose, children }: Props) {
  const { t } = useTranslation('practice');
  const { id, stem, options, chosenIndex, key } = question;
  const position = { number: index + 1, total };
  const scroller = useRef<ScrollView>(null);
  const stemView = useRef<View>(null);
  const optionsTop = useRef(0);
  // The explanation would otherwise appear below the fold.
  const showMarking = useCallback(() => void glideTo(scroller.current, optionsTop.current), []);
  const verdict = useMarkAnnouncement(question, showMarking);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (stemView.current) moveFocusTo(stemView.current);
  }, [id]);

  const top = (
    <>
      {header}
      <View style={styles.progress}>
        <View style={layout.spread}>
          <Txt kind="counter">{t('test.position', position)}</Txt>
          {status}
        </View>
        <ProgressBar label={t('test.progress', position)} value={position.number} max={total} />
      </View>
    </>
  );

  return (
    <Screen header={top} footer={footer} scrollRef={scroller}>
      <View style={styles.body}>
        <View onLayout={({ nativeEvent }) => (optionsTop.current = nativeEvent.layout.height)}>
          <QuestionCard label={t('test.question', position)} stem={stem} stemRef={stemView} />
        </View>
        <Options options={options} chosenIndex={chosenIndex} correctIndex={key?.correctIndex} onChoose={onChoose} />
        <View role="status" style={!key && styles.unmarked}>
          {key && (
            <Txt kind="row" tone={chosenIndex === key.correctIndex ? 'good' : 'bad'}>
              {verdict}
            </Txt>
          )}
        </View>
        {key && <Explanation answerKey={key} chosenIndex={chosenIndex} />}
        {children}
      </View>
    </Screen>
  );
}
