import type { CDPSession } from '@playwright/test';

const TOUCH_X = 280;
/** After a longer drag at this speed, Chromium's fling can pass the next page before it snaps. */
const TOUCH_YS = [560, 520, 390, 245, 100];

/** Drags a finger up over more than half of a phone-sized page and lifts it. */
export async function swipeUp(session: CDPSession) {
  for (const [index, y] of TOUCH_YS.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: TOUCH_X, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
