import type { CatalogSubject } from '@cma/core/api/catalog.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaperPicker } from '../../hooks/useSubjectChoice.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/subjects/Subjects.styles.ts';
import { Card } from '../ui/Card.tsx';
import { CheckRow } from '../ui/CheckRow.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Loading } from '../ui/Loading.tsx';
import { Txt } from '../ui/Txt.tsx';

export function PaperPicker({ level }: { level: Level }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { catalog, groups, allTicked, toggle } = usePaperPicker(level);
  if (!catalog.data) return <Loading error={catalog.error} onRetry={catalog.retry} />;

  const paperRow = (paper: CatalogSubject) => (
    <CheckRow
      key={paper.id}
      title={paper.title}
      detail={t('subjects.paper', {
        paper: paper.paper,
        chapters: t('common:chapters', { count: paper.chapters.length }),
        hours: t('common:hours', { count: paper.chapters.reduce((sum, { defaultHours }) => sum + defaultHours, 0) }),
      })}
      checked={allTicked([paper])}
      onPress={() => toggle([paper])}
    />
  );

  return (
    <View style={layout.stack}>
      <Txt tone="secondary">{t('subjects.catalogNote')}</Txt>
      {groups.map(({ name, compulsory, electives }) => (
        <Card key={name ?? ''} style={styles.group}>
          <View style={layout.hairline}>
            <CheckRow
              title={name ? t('subjects.group', { group: name }) : t('subjects.allPapers')}
              detail={t('subjects.wholeGroup')}
              checked={allTicked(compulsory)}
              onPress={() => toggle(compulsory)}
            />
          </View>
          {compulsory.map(paperRow)}
          {electives.length > 0 && (
            <View style={styles.electives}>
              <Heading>{t('subjects.electives')}</Heading>
              {electives.map(paperRow)}
            </View>
          )}
        </Card>
      ))}
    </View>
  );
}
