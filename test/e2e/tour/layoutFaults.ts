/** Runs in the page. Lists whatever is cut off, broken, overlapping, too small or under a notch. */
export function layoutFaults(safe: { top: number; bottom: number }): string[] {
  const TOUCH = 44;
  /** A longer run of letters is a code or an address, which may break. */
  const LONGEST_WORD = 14;
  const SMALLEST_SCROLLER = 88;
  const front = document.querySelector('[role=dialog]') ?? document.querySelector('main')!;
  const faults = new Set<string>();
  const note = (fault: string, what: string | null) =>
    faults.add(`${fault}: ${what?.slice(0, 48)}`);
  const shown = (element: Element) => element.checkVisibility({ opacityProperty: true });
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (overflow: string) => ['auto', 'scroll'].includes(overflow);
  const scrollerOf = (element: Element) =>
    lineage(element).find(each => scrolls(getComputedStyle(each).overflowY));

  function linesOf(node: Node, from = 0, to = node.textContent!.trimEnd().length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(line => line.width > 1);
  }

  function isCut(box: DOMRect, element: Element) {
    return (
      [
        ['overflowX', 'left', 'right'],
        ['overflowY', 'top', 'bottom'],
      ] as const
    ).some(([axis, start, end]) => {
      for (const parent of lineage(element)) {
        const overflow = getComputedStyle(parent)[axis];
        const edge = parent.getBoundingClientRect();
        if (scrolls(overflow)) {
          return false;
        }
        if (overflow !== 'visible' && (box[start] < edge[start] - 2 || box[end] > edge[end] + 2)) {
          return true;
        }
      }
    });
  }

  const words: { word: string; box: DOMRect; element: Element; layer?: Element }[] = [];
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const element = node.parentElement!;
    // Such text is shortened on purpose, with an ellipsis.
    const shortened = lineage(element).some(
      each => getComputedStyle(each).textOverflow === 'ellipsis',
    );
    if (!shown(element) || element.closest('select, textarea')) {
      continue;
    }
    // Things that float, or scroll, pass over the rest.
    const layer = lineage(element).find(each => {
      const { overflowY, boxShadow } = getComputedStyle(each);
      return scrolls(overflowY) || boxShadow !== 'none';
    });
    for (const { 0: word, index } of node.textContent!.matchAll(/[^\s–…-]+/g)) {
      const lines = linesOf(node, index, index + word.length);
      if (lines.length > 1 && word.length <= LONGEST_WORD && lines[0].y !== lines.at(-1)!.y) {
        note('Broken word', word);
      }
      for (const box of shortened ? [] : lines) {
        words.push({ word, box, element, layer });
        if (isCut(box, element)) {
          note('Cut off', node.textContent);
        }
      }
    }
  }

  words.sort((a, b) => a.box.top - b.box.top);
  words.forEach((a, at) => {
    const reach = a.box.bottom - a.box.height / 3;
    for (let b = words[++at]; b && b.box.top < reach; b = words[++at]) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      if (across > 1 && a.layer === b.layer && a.element !== b.element) {
        note('Overlap', `${a.word} and ${b.word}`);
      }
    }
  });

  const controls =
    'input, select, button, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  for (const control of [...front.querySelectorAll(controls)].filter(each =>
    each.checkVisibility(),
  )) {
    const name = control.ariaLabel ?? control.textContent;
    const box = control.getBoundingClientRect();
    const scroller = scrollerOf(control);
    if (Math.min(box.width, box.height) < TOUCH - 0.5) {
      note('Small touch area', name);
    }
    if (isCut(box, control.parentElement!)) {
      note('Cut off', name);
    }
    if (!scroller && (box.top < safe.top || box.bottom > innerHeight - safe.bottom)) {
      note('Under the notch or the home bar', name);
    }
    if (
      scroller &&
      scroller.clientHeight < Math.min(SMALLEST_SCROLLER, scroller.scrollHeight - 1)
    ) {
      note('No room to scroll', scroller.textContent);
    }
  }
  return [...faults];
}
