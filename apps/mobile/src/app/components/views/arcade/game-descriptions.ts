/** What the Arcade and a game's frame say about a single-player game. */
export interface GameDescription {
  title: string;
  tagline: string;
  hint: string;
  /** Shown while the game is paused. */
  rules: string;
  /** What this game calls a level. */
  levelName: string;
  /** Follows the count in "2 of 5 in bloom". */
  goalName: string;
  completionMessage: string;
}

export const SAND_RAKING: GameDescription = {
  title: 'Sand Raking',
  tagline: 'Draw in the sand',
  hint: 'Rake around stones and over leaves.',
  rules:
    'Drag to rake. Follow the dots around each stone, and rake over the fallen leaves. The rest of the sand is yours to draw in.',
  levelName: 'Garden',
  goalName: 'tended',
  completionMessage: 'All tended. Rake on as long as you like.',
};

export const POND_RINGS: GameDescription = {
  title: 'Pond Rings',
  tagline: 'Make lilies bloom',
  hint: 'Tap behind a leaf to send it to a lily pad.',
  rules:
    'Each tap makes a ripple that pushes leaves away. The closer you tap, the harder it pushes. A lily pad blooms when a leaf reaches it.',
  levelName: 'Pond',
  goalName: 'in bloom',
  completionMessage: 'The whole pond is in bloom.',
};

export const PEBBLE_SORTING: GameDescription = {
  title: 'Pebble Sorting',
  tagline: 'One kind to a jar',
  hint: 'Tap a jar to lift, then another to drop.',
  rules:
    'Fill each jar with one kind of pebble. Pebbles can move to an empty jar, or onto their own kind where there is room.',
  levelName: 'Shelf',
  goalName: 'sorted',
  completionMessage: 'Every pebble is in its jar.',
};

export const TURNING_STREAMS: GameDescription = {
  title: 'Turning Streams',
  tagline: 'Water the flowers',
  hint: 'Turn the tiles to water every flower.',
  rules:
    'Tap a tile to turn it. Water runs from the spring through every channel that joins up, and each flower it reaches opens.',
  levelName: 'Meadow',
  goalName: 'watered',
  completionMessage: 'Every flower has water.',
};

export const CHIME_FINDER: GameDescription = {
  title: 'Chime Finder',
  tagline: 'Tilt toward the sound',
  hint: 'Tilt toward the sound. Louder is closer.',
  rules:
    'Hold your phone at a comfortable angle: that becomes level. Then tilt to fly toward the sound, and hover where it is loudest.',
  levelName: 'Night',
  goalName: 'found',
  completionMessage: 'You found every chime tonight.',
};
