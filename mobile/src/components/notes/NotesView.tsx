import type { TopicNotes } from '@cma/core/api/topics.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { FormattedText } from '../ui/FormattedText.tsx';
import { Header } from '../ui/Header.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { LinkRow } from '../ui/LinkRow.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  notes: TopicNotes;
  /** The one to begin at. */
  section?: string;
  onLeave: () => void;
}

/** Begins at a section by leaving out those before it, so that no late layout can move the place. */
export function NotesView({ notes: { title, sections }, section, onLeave }: Props) {
  const { t } = useTranslation('practice');
  const [firstId, setFirstId] = useState(section);
  const [listing, setListing] = useState(false);
  const skipped = Math.max(
    0,
    sections.findIndex(({ id }) => id === firstId),
  );

  function goTo(id: string) {
    setFirstId(id);
    setListing(false);
  }
  const header = (
    <Header title={title} onBack={onLeave}>
      <IconButton icon="list-outline" label={t('notes.contents')} onPress={() => setListing(true)} />
    </Header>
  );
  return (
    <Screen list header={header}>
      <FlatList
        key={skipped}
        tabIndex={0}
        data={sections.slice(skipped)}
        renderItem={({ item }) => (
          <View testID="note-section" style={layout.tight}>
            <Txt kind="emptyTitle" role="heading" aria-level={2}>
              {item.title}
            </Txt>
            <FormattedText look="page" text={item.markdown} />
          </View>
        )}
        initialNumToRender={5}
        contentContainerStyle={[layout.page, layout.sections]}
        ListHeaderComponent={
          skipped > 0 ? (
            <Button
              kind="text"
              icon="arrow-up"
              label={t('notes.earlier', { count: skipped })}
              onPress={() => setFirstId(undefined)}
            />
          ) : null
        }
        ListFooterComponent={
          <Txt kind="caption" tone="secondary">
            {t('notes.origin')}
          </Txt>
        }
      />
      {listing && (
        <Sheet title={t('notes.contents')} onClose={() => setListing(false)}>
          <View>
            {sections.map((each) => (
              <LinkRow ruled key={each.id} title={each.title} onPress={() => goTo(each.id)} />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
