import { useState, type ReactNode } from 'react';
import { MAX_TASK_LENGTH, TASKS } from '../../domain/tasks';
import { Select } from '../ui/Select';
import { TextField } from '../ui/TextField';

const LISTED = [
  { value: '', label: 'No task' },
  ...TASKS.map(({ label }) => ({ value: label, label })),
];
const TYPED = { value: 'typed', label: 'Another task…' };
const OPTIONS = [...LISTED, TYPED];

/** A task from the list, or typed. Empty means none. */
export function TaskField({
  value,
  onChange,
}: {
  value: string;
  onChange(task: string): void;
}): ReactNode {
  const [typing, setTyping] = useState(() => !LISTED.some(option => option.value === value));

  function choose(choice: string): void {
    setTyping(choice === TYPED.value);
    onChange(choice === TYPED.value ? '' : choice);
  }

  return (
    <>
      <Select
        label="Task"
        options={OPTIONS}
        value={typing ? TYPED.value : value}
        onChoose={choose}
      />
      {typing && (
        <TextField
          label="Task name"
          placeholder="Such as whistling"
          maxLength={MAX_TASK_LENGTH}
          value={value}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
