import { inCodeOrder } from '../../src/domain/subject';
import { locationForTask, practiceTask } from '../../src/domain/tasks';

test('codes are sorted by their numbers, whatever their case', () => {
  const subjects = ['P-10', 'q-1', 'p-2', 'P-003'].map(code => ({ code }));
  expect(inCodeOrder(subjects).map(({ code }) => code)).toEqual(['p-2', 'P-003', 'P-10', 'q-1']);
});

test('a kept practice opens on the location that was practised', () => {
  expect(practiceTask('eyeClosure')).toBe('Practice: soft eye closing');
  expect(locationForTask(practiceTask('eyeClosure'))).toBe('eyeBlinkLeft');
});
