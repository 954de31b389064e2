import { dependencies } from '../../package.json';
import { licences, parts } from '../../src/assets/licences.json';

test('every runtime dependency has its notice, or else run `npm run licences`', () => {
  const listed = parts.map(part => part.name);
  expect(Object.keys(dependencies).filter(name => !listed.includes(name))).toEqual([]);
});

test('every notice says whose it is, and has its licence’s text', () => {
  const lacking = parts.filter(
    ({ notices }) =>
      notices.length === 0 ||
      notices.some(
        ({ copyright, licence }) =>
          !/copyright|public domain/i.test(copyright[0]) || !licences[licence]?.paragraphs.length,
      ),
  );
  expect(lacking).toEqual([]);
});
