import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Text } from '../../components/ui/Text';
import { FormField } from '../../components/ui/TextField';
import {
  TIME_UNITS,
  TIME_UNIT_KEYS,
  typedRate,
  type ReadOptions,
} from '../../domain/formats/read/options';
import type { ReadError } from '../../domain/formats/read/reading';
import { Remark } from './Remark';
import type { ImportQueue } from './useImport';

const UNITS = TIME_UNIT_KEYS.map(value => ({ value, label: TIME_UNITS[value].name }));
const HEADERS = [
  { value: 'newer', label: 'EyeBlinkLeft (newer)' },
  { value: 'older', label: 'eyeBlinkRight (older)' },
] as const;
const rateForm = z.object({ rateHz: typedRate });

function RateForm({
  label,
  onAnswer,
}: {
  label: string;
  onAnswer(answer: ReadOptions): unknown;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rateForm),
    defaultValues: { rateHz: '' },
  });
  const submit = handleSubmit(answer => onAnswer(answer));
  return (
    <>
      <FormField
        control={control}
        name="rateHz"
        label={label}
        inputMode="decimal"
        placeholder="Such as 30"
        onSubmitEditing={() => submit()}
      />
      <Button label="Use this rate" onPress={submit} />
    </>
  );
}

/** Why a file cannot be read, and the question whose answer would let it be. */
export function FileProblem({
  problem,
  queue,
}: {
  problem: ReadError;
  queue: ImportQueue;
}): ReactNode {
  const { reason, place, question } = problem;
  if (!question) {
    return <Remark tone="error" message={place ? `At ${place}: ${reason}` : reason} />;
  }
  const asking = queue.previews.filter(preview => preview.problem?.question === question);
  const answer = (changes: ReadOptions): Promise<void> => queue.readAgain(asking, changes);
  return (
    <>
      <Remark tone="warning" message={reason} />
      {question === 'timeUnit' && (
        <ChipGroup
          label="Its times are in"
          options={UNITS}
          value={null}
          onChoose={timeUnit => answer({ timeUnit })}
        />
      )}
      {question === 'liveLinkHeader' ? (
        <ChipGroup
          label="The first value in the original file"
          options={HEADERS}
          value={null}
          onChoose={liveLinkHeader => answer({ liveLinkHeader })}
        />
      ) : (
        <RateForm
          label={question === 'rateHz' ? 'Frames a second' : 'Or, frames a second'}
          onAnswer={answer}
        />
      )}
      {asking.length > 1 && (
        <Text variant="caption" colour="secondary">
          The answer goes for all {asking.length} files that ask this.
        </Text>
      )}
    </>
  );
}
