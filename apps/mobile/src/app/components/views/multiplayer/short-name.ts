import type { Opponent } from '../../../../client/multiplayer/game-invitation';

const MAX_CHARACTER_COUNT = 12;

/** The first word of the name, shortened to fit a one-line message. */
export function getShortName({ displayName }: Opponent): string {
  const [firstWord = displayName] = displayName.split(/\s/);
  const characters = [...firstWord];
  if (characters.length <= MAX_CHARACTER_COUNT) return firstWord;
  return `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join('')}…`;
}
