const PAGE_DIRECTION_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  PageDown: 1,
  ArrowUp: -1,
  PageUp: -1,
};
const WHEEL_BURST_GAP_MS = 150;
const PLAY_BUTTON_SELECTOR = '[aria-label="Play video"], [aria-label="Pause video"]';

/**
 * expo-video drops the promise of `play()`, which rejects when autoplay is refused, a pause
 * interrupts it or the source fails. The app learns each of those from the player's state.
 */
function handlePlayRejections(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playMedia(): Promise<void> {
    const result = play.call(this);
    result.catch(() => undefined);
    return result;
  };
}

function findInteractiveElement(selector: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(selector)].find(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
}

function findScrollablePager(): HTMLElement | undefined {
  const pager = findInteractiveElement('[data-testid="feed-pager"]');
  return pager && getComputedStyle(pager).overflowY !== 'hidden' ? pager : undefined;
}

function scrollByPage(pager: HTMLElement, direction: number): void {
  const pageIndex = Math.round(pager.scrollTop / pager.clientHeight) + direction;
  pager.scroll({ top: pageIndex * pager.clientHeight, behavior: 'smooth' });
}

/** The arrow and page keys page the feed, and the space bar plays or pauses. */
function handleKey(event: KeyboardEvent): void {
  const isTyping = document.activeElement?.matches('input, textarea');
  if (isTyping || document.querySelector('[role="dialog"], [role="alertdialog"]')) return;

  const direction = PAGE_DIRECTION_BY_KEY[event.key];
  const pager = findScrollablePager();
  if (direction && pager) {
    event.preventDefault();
    scrollByPage(pager, direction);
  } else if (event.key === ' ' && document.activeElement === document.body) {
    event.preventDefault();
    findInteractiveElement(PLAY_BUTTON_SELECTOR)?.click();
  }
}

let lastWheelTimeMs = -Infinity;

/** Moves one page for each burst of wheel events. Scroll snapping would undo a single notch. */
function handleWheel(event: WheelEvent): void {
  const pager = findScrollablePager();
  const isVertical = Math.abs(event.deltaY) > Math.abs(event.deltaX);
  if (!pager || !isVertical || !event.composedPath().includes(pager)) return;
  event.preventDefault();
  if (event.timeStamp - lastWheelTimeMs > WHEEL_BURST_GAP_MS)
    scrollByPage(pager, Math.sign(event.deltaY));
  lastWheelTimeMs = event.timeStamp;
}

export function installBrowserPlayback(): void {
  handlePlayRejections();
  document.addEventListener('keydown', handleKey);
  document.addEventListener('wheel', handleWheel, { passive: false });
}
