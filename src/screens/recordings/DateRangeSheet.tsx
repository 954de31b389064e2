import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { DateField } from '../../components/ui/DateField';
import { Sheet } from '../../components/ui/Sheet';

interface Props {
  onChoose(range: { from: number; to: number }): void;
  onClose(): void;
}

const RECENT_DAYS = [
  { value: 1, label: 'Today' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

export function DateRangeSheet({ onChoose, onClose }: Props): ReactNode {
  const [from, setFrom] = useState(Date.now);
  const [to, setTo] = useState(Date.now);
  const choose = (...days: number[]): void =>
    onChoose({ from: +startOfDay(Math.min(...days)), to: +endOfDay(Math.max(...days)) });
  return (
    <Sheet
      title="Filter by date"
      onClose={onClose}
      footer={<Button kind="main" label="Show these days" onPress={() => choose(from, to)} />}
    >
      <ChipGroup
        hideLabel
        label="Recent days"
        options={RECENT_DAYS}
        value={null}
        onChoose={days => choose(+subDays(Date.now(), days - 1), Date.now())}
      />
      <DateField label="From" value={from} onChange={setFrom} />
      <DateField label="To" value={to} onChange={setTo} />
    </Sheet>
  );
}
