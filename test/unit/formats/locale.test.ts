import { execFileSync } from 'node:child_process';

const WRITE = `
  const { scriptedTake } = require('./test/standins/faceScript');
  const { csvOf } = require('./test/support/takeFiles');
  const { csvLines } = require('./src/domain/formats/write/columns');
  const take = scriptedTake(() => ({ jawOpen: 0.5, headYaw: -1.25 }), 1100);
  console.log(JSON.stringify([(0.5).toLocaleString(), csvOf(take), csvLines([[1234.5, 0.25]])]));
`;

// A process takes its locale at the start.
test('a locale with decimal commas changes no number in a CSV', () => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', WRITE], {
    env: { ...process.env, LC_ALL: 'de_DE.UTF-8' },
    encoding: 'utf8',
  });
  const [half, frames, figures] = JSON.parse(output);
  expect(half).toBe('0,5');
  expect(frames).toMatch(/^60,1000,1,.*,0\.5000,.*,-1\.25,0\.00$/m);
  expect(figures).toBe('1234.5,0.25\n');
});
