import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { AFFECTED_SIDE_PHRASES } from '../../domain/subject';
import { useSubjectSearch } from '../../hooks/useSubjectSearch';
import type { Subject } from '../../types/model/subject';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { LoadedList } from '../ui/LoadedList';
import { Pinned } from '../ui/Pinned';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { SubjectSheet } from './SubjectSheet';

interface Props {
  title?: string;
  chosenId?: string | null;
  /** False leaves out "Add subject". */
  canAdd?: boolean;
  onChoose(subject: Subject): unknown;
  onClose(): void;
}

const SEARCH_FROM = 6;

export function NoSubjects({ searched }: { searched: boolean }): ReactNode {
  return searched ? (
    <EmptyState
      icon="magnify"
      title="No subject matches"
      message="Try part of a code or of a condition note."
    />
  ) : (
    <EmptyState
      icon="account-plus-outline"
      title="No subjects yet – add one"
      message="A subject holds one person’s recordings and gradings, under a code."
    />
  );
}

/** Chooses a subject, or adds one on the spot. Mount it to open it; it closes after a choice. */
export function SubjectPicker({
  title = 'Choose a subject',
  chosenId,
  canAdd = true,
  onChoose,
  onClose,
}: Props): ReactNode {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const query = useSubjectSearch(search);

  function choose(subject: Subject): unknown {
    onClose();
    return onChoose(subject);
  }

  return (
    <>
      <Sheet title={title} scroll={false} onClose={onClose}>
        <Pinned>
          <View style={[layout.column, styles.tools]}>
            {(query.total ?? 0) >= SEARCH_FROM && (
              <TextField search label="Search subjects" value={search} onChangeText={setSearch} />
            )}
            {canAdd && (
              <Button
                kind={query.total === 0 ? 'main' : 'quiet'}
                icon="plus"
                label="Add subject"
                onPress={() => setAdding(true)}
              />
            )}
          </View>
        </Pinned>
        <LoadedList
          query={query}
          empty={<NoSubjects searched={query.total !== 0} />}
          renderItem={({ item }) => (
            <Row
              title={item.code}
              subtitle={AFFECTED_SIDE_PHRASES[item.affectedSide]}
              tag={item.id === chosenId ? 'Chosen' : undefined}
              endIcon={item.id === chosenId ? 'check' : null}
              onPress={() => choose(item)}
            />
          )}
        />
      </Sheet>
      {adding && <SubjectSheet onClose={() => setAdding(false)} onSaved={choose} />}
    </>
  );
}

const styles = StyleSheet.create({ tools: { gap: space.sm, paddingTop: space.md } });
