import type { Chapter } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { Heading } from '../ui/Heading.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Notice } from '../ui/Notice.tsx';

export function NeedsModel({ readyChapters }: { readyChapters: Chapter[] }) {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  return (
    <>
      <Notice text={t('setUp.needsModel')} />
      {readyChapters.length > 0 && (
        <View>
          <Heading>{t('setUp.readyChapters')}</Heading>
          {readyChapters.map(({ id, title }) => (
            <LinkRow ruled key={id} title={title} onPress={() => navigation.replace('TestSetUp', { chapterId: id })} />
          ))}
        </View>
      )}
    </>
  );
}
