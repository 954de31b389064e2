import { MAX_CODE_LENGTH } from '../../domain/subject';
import { foldCase } from '../../domain/text';
import type { Subject } from '../../types/model/subject';

/** Asked when a backup's subject has the code of another on this device. */
export type SamePersonQuestion = (code: string, otherCode: string) => Promise<boolean>;

export interface SubjectMatch {
  /** The subjects to add or update, in an order that keeps codes unique at every step. */
  changed: (Subject & { codeKey: string })[];
  /** The id on this device of each backup subject who is the same person as one here. */
  mergedIds: Map<string, string>;
}

export async function matchSubjects(
  here: Subject[],
  incoming: Subject[],
  isSamePerson: SamePersonQuestion,
): Promise<SubjectMatch> {
  const byId = new Map(here.map(subject => [subject.id, subject]));
  const holders = new Map(here.map(({ code, id }) => [foldCase(code), id]));
  const incomingCodes = new Set(incoming.map(({ code }) => foldCase(code)));
  const match: SubjectMatch = { changed: [], mergedIds: new Map() };

  function keep(subject: Subject, code: string): void {
    holders.set(foldCase(code), subject.id);
    match.changed.push({ ...subject, code, codeKey: foldCase(code) });
  }

  function freeCode(code: string, count = 2): string {
    const ending = ` (${count})`;
    const tried = code.slice(0, MAX_CODE_LENGTH - ending.length) + ending;
    return holders.has(foldCase(tried)) || incomingCodes.has(foldCase(tried))
      ? freeCode(code, count + 1)
      : tried;
  }

  // Known subjects first, as a change of code may free one for a newcomer.
  for (const subject of incoming) {
    const known = byId.get(subject.id);
    if (known && subject.updatedAt > known.updatedAt) {
      holders.delete(foldCase(known.code));
      keep(subject, holders.has(foldCase(subject.code)) ? known.code : subject.code);
    }
  }
  for (const subject of incoming.filter(({ id }) => !byId.has(id))) {
    const holder = holders.get(foldCase(subject.code));
    const code = holder ? freeCode(subject.code) : subject.code;
    if (holder && (await isSamePerson(subject.code, code))) {
      match.mergedIds.set(subject.id, holder);
    } else {
      keep(subject, code);
    }
  }
  return match;
}
