import { setTimeout } from 'node:timers/promises';
import type { CDPSession, Locator } from '@playwright/test';
import { centerOf, type Point, type Rect } from '../../src/pattern/geometry';

const MOVE_STEP_COUNT = 6;
/** Holding still this long prevents a fling, during which Chromium would suppress the next tap. */
const FLING_TIMEOUT_MS = 150;

export async function getBounds(locator: Locator): Promise<Rect> {
  await locator.waitFor();
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} has no bounding box`);
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  return centerOf(await getBounds(locator));
}

/** Sends multi-touch input through the Chrome DevTools Protocol. Each point is one finger. */
export class Touchscreen {
  constructor(private readonly session: CDPSession) {}

  async press(...points: Point[]): Promise<void> {
    await this.sendEvent('touchStart', points);
  }

  async move(...points: Point[]): Promise<void> {
    await this.sendEvent('touchMove', points);
  }

  async release(): Promise<void> {
    await this.sendEvent('touchEnd', []);
  }

  async tap(point: Point): Promise<void> {
    await this.press(point);
    await this.release();
  }

  async drag(from: Point, to: Point, stepCount = MOVE_STEP_COUNT): Promise<void> {
    await this.press(from);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      await this.move({ x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction });
    }
    await setTimeout(FLING_TIMEOUT_MS);
    await this.release();
  }

  async pinch({ x, y }: Point, fromDistance: number, toDistance: number): Promise<void> {
    const getPoints = (distance: number): Point[] => [
      { x: x - distance / 2, y },
      { x: x + distance / 2, y },
    ];
    await this.press(...getPoints(fromDistance));
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await this.move(...getPoints(fromDistance + ((toDistance - fromDistance) * step) / MOVE_STEP_COUNT));
    }
    await this.release();
  }

  private async sendEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }
}
