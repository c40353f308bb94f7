import { ORDER_MODES } from '@cma/core/api/fields.ts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useOrderedSubjects } from '../../hooks/plan/useOrderedSubjects.ts';
import { useOrderPreset } from '../../hooks/plan/usePlanHome.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/plan/Plan.styles.ts';
import { SubjectMark } from '../subjects/SubjectMark.tsx';
import { Button } from '../ui/Button.tsx';
import { Card } from '../ui/Card.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Pills } from '../ui/Pills.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { progressText } from './progressText.ts';

export function SubjectList({ top }: { top: ReactElement }) {
  const { t } = useTranslation(['plan', 'onboarding']);
  const navigation = useAppNavigation();
  const subjects = useOrderedSubjects();
  const { orderMode, choose, error } = useOrderPreset();
  const add = { label: t('subjects.add'), onPress: () => navigation.navigate('AddSubjects') };

  if (subjects.length === 0) {
    return (
      <ScrollView contentContainerStyle={layout.page}>
        {top}
        <EmptyState icon="book-outline" title={t('subjects.none')} text={t('subjects.noneText')}>
          <Button {...add} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <ScrollView contentContainerStyle={[layout.page, layout.stack]}>
      {top}
      <View style={[layout.tight, styles.spaced]}>
        <Heading>{t('subjects.order')}</Heading>
        <Pills
          label={t('subjects.order')}
          choices={ORDER_MODES.map((value) => ({ value, label: t(`onboarding:schedule.orderMode.${value}`) }))}
          value={orderMode}
          onChange={choose}
        />
      </View>
      {error && <Notice tone="bad" text={error} />}
      {subjects.map(({ id, title, position, chapters }) => (
        <Tappable key={id} testID="subject" onPress={() => navigation.navigate('SubjectChapters', { subjectId: id })}>
          <Card style={layout.row}>
            <SubjectMark position={position} />
            <RowText title={title} detail={progressText(chapters)} />
            <Icon name="chevron-forward" size={18} tone="faint" />
          </Card>
        </Tappable>
      ))}
      {subjects.length > 1 && (
        <Button
          kind="outline"
          icon="swap-vertical"
          label={t('reorder.subjects')}
          onPress={() => navigation.navigate('Reorder')}
        />
      )}
      <Button kind="outline" icon="add" {...add} />
    </ScrollView>
  );
}
