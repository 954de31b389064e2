import type { ComponentProps, ReactNode } from 'react';
import { List } from './List';
import { Loaded, type Query } from './Loaded';

interface Props<Item> extends Omit<ComponentProps<typeof List<Item>>, 'data'> {
  query: Query<readonly Item[]>;
  empty: ReactNode;
}

/** A list that is read from the database. Its loading, failed and empty states scroll as it does. */
export function LoadedList<Item>({ query, empty, ...rest }: Props<Item>): ReactNode {
  return (
    <List
      data={query.error ? [] : query.data}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      {...rest}
    />
  );
}
