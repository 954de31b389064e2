import { newFrame, type Frame } from '../../domain/frame';
import { FRONT_VIEW, type Orbit } from '../../domain/orbit';
import type { MirrorMode } from '../../types/model/mask';
import type { FromStage, StageLook, ToStage } from '../../types/stage';
import { createCell, type Cell } from '../../utils/cell';
import { poseMessage } from './poseMessage';

/** One pose being drawn and one on its way keep a quick page busy, and a slow one up to date. */
const MAX_UNDRAWN = 2;
/** A page that is lost more often than this will not be helped by another start. */
const MAX_LOSSES = 3;
const LOSS_MEMORY_MS = 30_000;

type StageStatus = 'loading' | 'drawing' | 'failed';

/** The app's end of one stage page. It holds the latest of everything, so a new page can catch up. */
export interface StageLink {
  status: Cell<StageStatus>;
  /** Rises when the page has to be replaced. */
  pageNumber: Cell<number>;
  setLook(look: StageLook, mirrorMode: MirrorMode): void;
  setFrame(frame: Frame): void;
  setOrbit(orbit: Orbit): void;
  setVisible(visible: boolean): void;
  onMessage(text: string): void;
  onGone(): void;
  restart(): void;
}

export function createStageLink(post: (message: string) => void): StageLink {
  const status = createCell<StageStatus>('loading');
  const pageNumber = createCell(0);
  const frame = newFrame();
  let look = '';
  let mirrorMode: MirrorMode = 'off';
  let orbit = FRONT_VIEW;
  let visible = false;
  let lossTimes: number[] = [];
  let lostUnseen = false;
  /** What the page has been told; null until it is ready. */
  let page: { look: string; pose: string; undrawn: number } | null = null;

  function send(): void {
    if (!page || !visible) {
      return;
    }
    if (page.look !== look) {
      page.look = look;
      post(look);
    }
    if (page.undrawn < MAX_UNDRAWN) {
      const pose = poseMessage(frame, mirrorMode, orbit);
      if (page.pose !== pose) {
        page.pose = pose;
        page.undrawn++;
        post(pose);
      }
    }
  }

  function restart(): void {
    page = null;
    lostUnseen = false;
    status.set('loading');
    pageNumber.set(pageNumber.get() + 1);
  }

  function fail(): void {
    page = null;
    status.set('failed');
  }

  function onGone(): void {
    if (!visible) {
      // The system wanted the memory, so it may keep it until the mask is looked at again.
      page = null;
      lostUnseen = true;
      status.set('loading');
      return;
    }
    const now = Date.now();
    lossTimes = [...lossTimes.filter(time => now - time < LOSS_MEMORY_MS), now];
    if (lossTimes.length > MAX_LOSSES) {
      fail();
    } else {
      restart();
    }
  }

  function onMessage(text: string): void {
    const message: FromStage = JSON.parse(text);
    if (message.type === 'ready') {
      page = { look: '', pose: '', undrawn: 0 };
    } else if (message.type === 'lost') {
      onGone();
    } else if (message.type === 'failed') {
      fail();
    } else if (page) {
      page.undrawn -= message.poseCount;
      status.set('drawing');
    }
    send();
  }

  return {
    status,
    pageNumber,
    setLook(next, mode) {
      look = JSON.stringify({ type: 'look', look: next } satisfies ToStage);
      mirrorMode = mode;
      send();
    },
    setFrame(next) {
      frame.set(next);
      send();
    },
    setOrbit(next) {
      orbit = next;
      send();
    },
    setVisible(next) {
      visible = next;
      if (visible && lostUnseen) {
        restart();
      }
      send();
    },
    onMessage,
    onGone,
    restart,
  };
}
