import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChosenPaper } from '../../hooks/onboarding/useChosenPapers.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { CheckRow } from '../ui/CheckRow.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Txt } from '../ui/Txt.tsx';

function PaperTicks({ paper: { title, chapters, mark } }: { paper: ChosenPaper }) {
  const { t } = useTranslation('onboarding');
  const [open, setOpen] = useState(false);
  const count = { done: chapters.filter(({ done }) => done).length, total: chapters.length };
  const whole = count.done === count.total;
  return (
    <View style={layout.hairline}>
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <CheckRow
            title={title}
            detail={t('studied.count', count)}
            checked={whole}
            onPress={() =>
              mark(
                chapters.map(({ id }) => id),
                !whole,
              )
            }
          />
        </View>
        <IconButton
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={t('studied.chapters', { title })}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <View style={layout.indented}>
          {chapters.map((chapter) => (
            <CheckRow
              key={chapter.id}
              title={chapter.title}
              checked={chapter.done}
              onPress={() => mark([chapter.id], !chapter.done)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Lets a new student tick off the chapters or whole papers that they have studied. */
export function StudiedAlready({ papers }: { papers: ChosenPaper[] }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const [open, setOpen] = useState(false);
  const count = papers.reduce((sum, { chapters }) => sum + chapters.filter(({ done }) => done).length, 0);
  return (
    <>
      <LinkRow title={t('studied.title')} detail={t('studied.ticked', { count })} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('studied.title')} onClose={() => setOpen(false)}>
          <Txt tone="secondary">{t('studied.text')}</Txt>
          <View>
            {papers.map((paper) => (
              <PaperTicks key={paper.id} paper={paper} />
            ))}
          </View>
          <Button label={t('studied.close')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
