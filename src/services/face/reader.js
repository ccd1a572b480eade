import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../constants/time.js';
import { attemptWithin } from '../../utils/attempt.js';
import { clamp } from '../../utils/clamp.js';

const PATIENCE = {
  startMs: { least: 2 * SECOND, most: 30 * SECOND },
  readMs: 3 * SECOND,
  retryMs: 1 * SECOND,
};

/**
 * A page gets twice as long to start as the last one took, or was given: one that hangs is soon
 * replaced, and a phone that has slowed down still gets one started.
 */
const timeToStartAfter = (lastMs) =>
  clamp(2 * lastMs, PATIENCE.startMs.least, PATIENCE.startMs.most);

/** The model leaks about 10 kB a run, and only a new page gives it back. */
export const READS_PER_PAGE = 3000;

/**
 * Keeps a reader page working. `pages` lists those to show: the one in use, and for a moment its
 * successor, which takes over only when ready, so that renewing never leaves the driver unwatched.
 */
export function createReader({ clock }) {
  const pages = createStore(() => ({ list: [] }));
  let isOpen = false;
  let current = null;
  let next = null;
  let hasFailed = false;
  let lastId = 0;
  let retryAt = 0;
  let startMs = PATIENCE.startMs.most;

  const publish = () => pages.setState({ list: [current, next].filter(Boolean) });

  function lose(page) {
    if (page !== current && page !== next) return;
    page.awaited?.resolve(null);
    if (page === next) [next, retryAt] = [null, clock.now() + PATIENCE.retryMs];
    else current = null;
    hasFailed ||= !current;
    publish();
  }

  function welcome(page) {
    page.isReady = true;
    startMs = timeToStartAfter(clock.now() - page.openedAt);
  }

  function dropIfHung(page) {
    if (page.isReady || clock.now() - page.openedAt <= startMs) return;
    startMs = timeToStartAfter(startMs);
    lose(page);
    // It has had its wait already.
    retryAt = 0;
  }

  /** A page as its component sees it: it calls `connect` with a way to post, `hear` and `lose`. */
  function newPage() {
    const page = {
      key: (lastId += 1),
      openedAt: clock.now(),
      isReady: false,
      reads: 0,
      connect(post) {
        page.post = post;
      },
      lose: () => lose(page),
      hear(json) {
        const message = JSON.parse(json);
        if (message.kind === 'ready') welcome(page);
        else if (message.kind === 'broken') lose(page);
        else if (message.id === page.awaited?.id) page.awaited.resolve(message);
      },
    };
    return page;
  }

  /** Loading a page competes with reading, so one that still works is replaced only in a calm. */
  function upkeep(isCalm) {
    if (next) dropIfHung(next);
    if (current && (current.reads < READS_PER_PAGE || !isCalm)) return;
    if (next?.isReady) [current, next, hasFailed] = [next, null, false];
    else if (!next && clock.now() >= retryAt) next = newPage();
    else return;
    publish();
  }

  return {
    pages,
    open() {
      isOpen = true;
      upkeep(false);
    },
    close() {
      [current, next].filter(Boolean).forEach(lose);
      [isOpen, hasFailed, retryAt] = [false, false, 0];
    },
    /** {ok: true, reading}, with a null reading for a picture that would not decode. */
    async read(picture, place, { isCalm = true } = {}) {
      if (isOpen) upkeep(isCalm);
      const page = current;
      if (!page) return { ok: false, problem: hasFailed ? 'reader' : 'starting' };

      page.reads += 1;
      const reply = new Promise((resolve) => {
        page.awaited = { id: page.reads, resolve };
        page.post(JSON.stringify({ id: page.reads, picture, place }));
      });
      const message = await attemptWithin(PATIENCE.readMs, () => reply);
      if (message) return { ok: true, reading: message.reading };
      lose(page);
      return { ok: false, problem: 'reader' };
    },
  };
}
