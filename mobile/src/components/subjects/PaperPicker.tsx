import type { CatalogSubject } from '@cma/core/api/catalog.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaperPicker } from '../../hooks/useSubjectChoice.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/subjects/Subjects.styles.ts';
import { formatHours } from '../../utils/duration.ts';
import { Card } from '../ui/Card.tsx';
import { CheckRow } from '../ui/CheckRow.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Loading } from '../ui/Loading.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Txt } from '../ui/Txt.tsx';

export function PaperPicker({ level, heldIds = [] }: { level: Level; heldIds?: (string | null)[] }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { catalog, groups, allTicked, barred, toggle } = usePaperPicker(level, heldIds);
  if (!catalog.data) return <Loading error={catalog.error} onRetry={catalog.retry} />;

  function paperRow(paper: CatalogSubject) {
    const reason = barred(paper);
    if (reason) {
      return (
        <View key={paper.id} style={[layout.row, styles.barred]}>
          <Icon
            name={reason === 'held' ? 'checkmark-circle' : 'remove-circle-outline'}
            size={24}
            tone={reason === 'held' ? 'good' : 'faint'}
          />
          <RowText title={paper.title} detail={t(`subjects.barred.${reason}`)} />
        </View>
      );
    }
    return (
      <CheckRow
        key={paper.id}
        title={paper.title}
        detail={t('subjects.paper', {
          paper: paper.paper,
          chapters: t('common:chapters', { count: paper.chapters.length }),
          hours: formatHours(paper.chapters.reduce((sum, { defaultHours }) => sum + defaultHours, 0)),
        })}
        checked={allTicked([paper])}
        onPress={() => toggle([paper])}
      />
    );
  }

  return (
    <View style={layout.stack}>
      <Txt tone="secondary">{t('subjects.catalogNote')}</Txt>
      {groups.map(({ name, compulsory, onOffer, electives }) => (
        <Card key={name ?? ''} style={styles.group}>
          {onOffer.length > 0 && (
            <View style={layout.hairline}>
              <CheckRow
                title={name ? t('subjects.group', { group: name }) : t('subjects.allPapers')}
                detail={t('subjects.wholeGroup')}
                checked={allTicked(onOffer)}
                onPress={() => toggle(onOffer)}
              />
            </View>
          )}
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
