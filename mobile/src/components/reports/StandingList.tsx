import type { Chapter } from '@cma/core/api/records.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { AccuracyBadge } from '../practice/AccuracyBadge.tsx';
import { Button } from '../ui/Button.tsx';
import { Heading } from '../ui/Heading.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Txt } from '../ui/Txt.tsx';

const SHOWN_AT_FIRST = 5;

/** The student's strong or weak chapters. Each opens a new test on it. */
export function StandingList({ standing, chapters }: { standing: 'strong' | 'weak'; chapters: Chapter[] }) {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? chapters : chapters.slice(0, SHOWN_AT_FIRST);

  return (
    <View testID={standing} style={layout.tight}>
      <Heading>{t(`standing.${standing}`)}</Heading>
      {chapters.length === 0 && <Txt tone="secondary">{t(`standing.${standing}None`)}</Txt>}
      {shown.map(({ id, title, practice }) => (
        <LinkRow
          key={id}
          ruled
          title={title}
          detail={t('standing.score', practice)}
          onPress={() => navigation.navigate('TestSetUp', { chapterId: id })}
        >
          <AccuracyBadge {...practice} />
        </LinkRow>
      ))}
      {shown.length < chapters.length && (
        <Button
          kind="text"
          label={t('standing.showAll', { total: chapters.length })}
          onPress={() => setShowAll(true)}
        />
      )}
    </View>
  );
}
