import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, space } from '../../config/theme';
import { messageOf } from '../../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  /** Data is undefined while it loads, and null when the thing is gone. */
  query: { data?: Data | null; error?: unknown; refetch(): unknown };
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
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be read"
        message={messageOf(query.error)}
      >
        <Button label="Try again" onPress={query.refetch} />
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
