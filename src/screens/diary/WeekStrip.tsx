import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { gradients, palette, radius, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { useNarrow } from '../../hooks/useTextScale';
import type { Practice } from '../../types/model/practice';

function DayCapsule({ day, practised }: { day: Date; practised: boolean }): ReactNode {
  const { Gradient } = useServices();
  const narrow = useNarrow();
  const colour = practised ? 'ink' : 'secondary';
  const name = isToday(day) ? 'Today' : format(day, 'EEEE d MMMM');
  return (
    <View
      accessible
      role="img"
      aria-label={practised ? `${name}: practised` : name}
      style={[styles.capsule, narrow && styles.wide]}
    >
      {practised && (
        <Gradient colours={gradients.action} direction="down" style={StyleSheet.absoluteFill} />
      )}
      {isToday(day) && <View style={[StyleSheet.absoluteFill, styles.today]} />}
      <Text variant="small" colour={colour}>
        {format(day, 'EEEEE')}
      </Text>
      <Text variant="strong" colour={practised ? 'ink' : 'text'}>
        {format(day, 'd')}
      </Text>
      <Icon name={practised ? 'check-bold' : 'circle-small'} size={16} colour={colour} />
    </View>
  );
}

/** A day without practice is just a day: nothing marks it as missed. */
export function WeekStrip({
  monday,
  practices,
}: {
  monday: Date;
  practices: Practice[];
}): ReactNode {
  const days = Array.from({ length: 7 }, (_, at) => addDays(monday, at));
  return (
    <View style={styles.strip}>
      {days.map(day => (
        <DayCapsule
          key={day.getDay()}
          day={day}
          practised={practices.some(({ startedAt }) => isSameDay(startedAt, day))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  capsule: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  // Four days to a line.
  wide: { minWidth: '22%', maxWidth: '24%' },
  today: { borderWidth: 2, borderRadius: radius.pill, borderColor: palette.text },
});
