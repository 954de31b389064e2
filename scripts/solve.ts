import { TRACKED, type Frame } from '../src/domain/frame';
import { LOCATIONS } from '../src/domain/locations';
import { SOLVER_LIMITS } from '../src/domain/solver/solver';
import { messageOf } from '../src/utils/errors';
import { caseSchema, readCases, solveCase } from './solver/landmarkFile';

function valuesOf(frame: Frame): Record<string, number | null> {
  return Object.fromEntries(
    LOCATIONS.map(({ key, index }) => {
      const measured = frame[TRACKED] && !SOLVER_LIMITS.unmeasured.includes(key);
      return [key, measured ? Number(frame[index].toFixed(4)) : null];
    }),
  );
}

const [path] = process.argv.slice(2);
try {
  const cases = readCases(path, caseSchema);
  console.log(JSON.stringify(cases.map(each => solveCase(each).map(valuesOf))));
} catch (cause) {
  console.error(path ? `${path}: ${messageOf(cause)}` : 'Usage: npm run -s solve -- FILE');
  process.exitCode = 1;
}
