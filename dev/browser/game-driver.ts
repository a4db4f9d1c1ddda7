import { GAME_FIELD, type FieldPoint } from '@wellmet/core';
import type { PhoneDriver } from './phone-driver';

/** Stores games by the name of their local value. The app reads them at its next launch. */
export function storeGames(phone: PhoneDriver, gamesByName: Record<string, object>): Promise<void> {
  return phone.handle.evaluate(async ({ fakes }, games) => {
    const [entry] = await fakes.keyValueStorage.readEntries('accounts/');
    const accountPath = entry?.[0].split('/', 2).join('/');
    await fakes.keyValueStorage.writeEntries(
      Object.entries(games).map(([name, game]) => [
        `${accountPath}/local/${name}`,
        JSON.stringify(game),
      ]),
    );
  }, gamesByName);
}

interface DragOptions {
  /** The width of the board's border around the field, in field units. */
  rimWidth?: number;
  waitBeforeRelease?(): Promise<void>;
}

/** Drags through `points`, in field units, on the open game. One point is a tap. */
export async function dragOnField(
  phone: PhoneDriver,
  points: FieldPoint[],
  { rimWidth = 0, waitBeforeRelease }: DragOptions = {},
): Promise<void> {
  const box = await phone.frame.getByTestId('game-board').locator('> div').boundingBox();
  if (!box) throw new Error('no game board is visible');
  const scale = box.width / (GAME_FIELD.width + 2 * rimWidth);
  const { mouse } = phone.frame.page();

  for (const [index, { x, y }] of points.entries()) {
    await mouse.move(box.x + (rimWidth + x) * scale, box.y + (rimWidth + y) * scale);
    if (index === 0) await mouse.down();
  }
  await waitBeforeRelease?.();
  await mouse.up();
}
