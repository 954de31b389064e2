import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import type { Practice } from '../../types/model/practice';
import { countOf } from '../../utils/format';
import { PracticesSheet } from './PracticesSheet';
import { WeekStrip } from './WeekStrip';

export function WeekCard({
  practices,
  numbersHidden,
}: {
  practices: Practice[];
  numbersHidden: boolean;
}): ReactNode {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [listing, setListing] = useState(false);
  const monday = addWeeks(startOfISOWeek(Date.now()), -weeksAgo);
  const title = ['This week', 'Last week'][weeksAgo] ?? `Week of ${format(monday, 'd MMM')}`;
  const inWeek = practices.filter(({ startedAt }) => isSameISOWeek(startedAt, monday));
  const days = new Set(inWeek.map(({ startedAt }) => new Date(startedAt).getDay())).size;
  const hasEarlier = practices.some(({ startedAt }) => startedAt < monday.getTime());
  return (
    <Card
      title={title}
      aside={
        (hasEarlier || weeksAgo > 0) && (
          <View style={layout.row}>
            <IconButton
              icon="chevron-left"
              label="Earlier week"
              disabled={!hasEarlier}
              onPress={() => setWeeksAgo(weeksAgo + 1)}
            />
            <IconButton
              icon="chevron-right"
              label="Later week"
              disabled={weeksAgo === 0}
              onPress={() => setWeeksAgo(weeksAgo - 1)}
            />
          </View>
        )
      }
    >
      <WeekStrip monday={monday} practices={inWeek} />
      <Text colour="secondary">
        {days > 0 && !numbersHidden && `${countOf(days, 'day')} of practice. `}
        Days off are fine.
      </Text>
      {days > 0 && <Button label="See each practice" onPress={() => setListing(true)} />}
      {listing && (
        <PracticesSheet title={title} practices={inWeek} onClose={() => setListing(false)} />
      )}
    </Card>
  );
}
