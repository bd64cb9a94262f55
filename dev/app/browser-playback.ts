const PAGE_DIRECTION_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  PageDown: 1,
  ArrowUp: -1,
  PageUp: -1,
};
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

/** The arrow and page keys page the feed, and the space bar plays or pauses. */
function handlePlaybackKey(event: KeyboardEvent): void {
  const isTyping = document.activeElement?.matches('input, textarea');
  if (isTyping || document.querySelector('[role="dialog"], [role="alertdialog"]')) return;

  const direction = PAGE_DIRECTION_BY_KEY[event.key];
  const pager = findInteractiveElement('[data-testid="feed-pager"]');
  if (direction && pager && getComputedStyle(pager).overflowY !== 'hidden') {
    event.preventDefault();
    const pageIndex = Math.round(pager.scrollTop / pager.clientHeight) + direction;
    pager.scroll({ top: pageIndex * pager.clientHeight, behavior: 'smooth' });
  } else if (event.key === ' ' && document.activeElement === document.body) {
    event.preventDefault();
    findInteractiveElement(PLAY_BUTTON_SELECTOR)?.click();
  }
}

export function installBrowserPlayback(): void {
  handlePlayRejections();
  document.addEventListener('keydown', handlePlaybackKey);
}
