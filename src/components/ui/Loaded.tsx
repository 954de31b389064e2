import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, space } from '../../config/theme';
import { databaseOutdated } from '../../store/dataApi';
import { useAppDispatch } from '../../store/hooks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface Query<Data> {
  /** Undefined while it loads, and null when the thing is gone. */
  data?: Data | null;
  error?: unknown;
  refetch(): unknown;
}

interface Props<Data> {
  query: Query<Data>;
  /** What it is, for "This subject has been deleted". */
  noun?: string;
  children(data: Data): ReactNode;
}

const Spinner = (): ReactNode => (
  <ActivityIndicator aria-label="Loading" color={palette.accent} style={styles.spinner} />
);

/** The loading, failed and deleted states of whatever is read from the database. */
export function Loaded<Data>({ query, noun = 'item', children }: Props<Data>): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  /** Whatever else the screen reads has probably failed too. */
  function readAgain(): void {
    query.refetch();
    dispatch(databaseOutdated());
  }

  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be read"
        message="Nothing has been deleted. If it happens again, restart Mimetry."
        cause={query.error}
      >
        <Button label="Try again" onPress={readAgain} />
      </EmptyState>
    );
  }
  if (query.data === null) {
    return (
      <EmptyState icon="delete-outline" title={`This ${noun} has been deleted`}>
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
