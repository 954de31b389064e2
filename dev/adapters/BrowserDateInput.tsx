import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { fonts, palette, radius, size, space, typeScale } from '../../src/config/theme';
import { useTextScale } from '../../src/hooks/useTextScale';
import type { DateInputProps } from '../../src/services/services';

const iso = (date: Date): string => format(date, 'yyyy-MM-dd');

const style: CSSProperties = {
  minHeight: size.touch,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.field,
  background: palette.quiet,
  color: palette.text,
  fontFamily: fonts.regular,
  maxWidth: '100%',
  boxSizing: 'border-box',
};

export function BrowserDateInput({ label, value, latest, onChange }: DateInputProps): ReactNode {
  // A date is out of range for a moment while its year is typed.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      required
      type="date"
      aria-label={label}
      min="1900-01-01"
      max={latest && iso(latest)}
      value={typed ?? iso(value)}
      style={{ ...style, fontSize: typeScale.body.fontSize * useTextScale() }}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) {
          const [year, month, date] = target.value.split('-').map(Number);
          onChange(set(value, { year, month: month - 1, date }));
        }
      }}
    />
  );
}
