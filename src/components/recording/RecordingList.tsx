import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { space } from '../../config/theme';
import type { RecordingFilter } from '../../services/database/recordings';
import { useAppDispatch } from '../../store/hooks';
import { useRecordingsQuery } from '../../store/queries/recordings';
import { subjectActivated } from '../../store/slices/activeSubject';
import type { RecordingWithSubject } from '../../types/model/recording';
import { formatDay } from '../../utils/format';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadedList } from '../ui/LoadedList';
import { Text } from '../ui/Text';
import { RecordingRow } from './RecordingRow';
import { RecordingSheet } from './RecordingSheet';

interface Props {
  filter: RecordingFilter;
  /** While there is a selection, a tap selects instead of opening. */
  selection?: ReadonlySet<string>;
  onToggle?(id: string): void;
  empty?: ReactElement;
}

/** About a screenful, so that the first rows show at once. It doubles as the list is scrolled. */
const PAGE = 9;
/** Rows are reused when the filter changes, which is far quicker than making their gestures anew. */
const byPlace = (_: unknown, index: number): string => String(index);

function NoRecordings({ subjectId }: RecordingFilter): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  function goLive(): void {
    if (subjectId) {
      dispatch(subjectActivated(subjectId));
    }
    navigation.navigate('Tabs', { screen: 'Live' }, { pop: true });
  }
  return (
    <EmptyState icon="waveform" title="No recordings – record one from the live screen">
      <Button label="Go to the live screen" onPress={goLive} />
    </EmptyState>
  );
}

/** Recordings under their days, newest first. It scrolls by itself. */
export function RecordingList({ filter, selection, onToggle, empty }: Props): ReactNode {
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: PAGE });
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE;
  const list = useRef<FlatList<RecordingWithSubject>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);
  const [edited, setEdited] = useState<RecordingWithSubject>();
  const query = useRecordingsQuery({ ...filter, limit });
  const recordings = query.data ?? [];
  return (
    <>
      <LoadedList
        query={query}
        ref={list}
        keyExtractor={byPlace}
        initialNumToRender={PAGE}
        onEndReachedThreshold={2}
        onEndReached={() =>
          recordings.length === limit && setPaging({ filterKey, limit: 2 * limit })
        }
        empty={empty ?? <NoRecordings subjectId={filter.subjectId} />}
        renderItem={({ item, index }) => (
          <>
            {!isSameDay(item.startedAt, recordings[index - 1]?.startedAt) && (
              <Text
                variant="label"
                colour="secondary"
                level={2}
                style={[styles.day, index > 0 && styles.laterDay]}
              >
                {formatDay(item.startedAt)}
              </Text>
            )}
            <RecordingRow
              recording={item}
              selected={selection?.has(item.id)}
              onToggle={onToggle}
              onEdit={setEdited}
            />
          </>
        )}
      />

      {edited && <RecordingSheet recording={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: space.sm },
  laterDay: { marginTop: space.sm },
});
