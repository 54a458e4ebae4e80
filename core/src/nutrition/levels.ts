export type Level = 'low' | 'medium' | 'high';

export const giLevel = (gi: number): Level => (gi <= 55 ? 'low' : gi < 70 ? 'medium' : 'high');

/** Rounded first, so that the word agrees with the number beside it. */
export function loadLevel(load: number): Level {
  const shown = Math.round(load);
  return shown <= 10 ? 'low' : shown < 20 ? 'medium' : 'high';
}
