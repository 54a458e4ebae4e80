import { createContext, use, useMemo, type ReactNode } from 'react';
import { useCSSVariable } from 'uniwind';

const COLOR_NAMES = [
  'background',
  'foreground',
  'surface',
  'default',
  'segment',
  'muted',
  'border',
  'separator',
  'backdrop',
  'accent',
  'accent-foreground',
  'accent-text',
  'accent-tint',
  'line',
  'good',
  'good-tint',
  'caution',
  'caution-tint',
  'alert',
  'alert-tint',
  'carbs',
  'protein',
  'fat',
  'fiber',
  'breakfast',
  'lunch',
  'dinner',
  'snack',
] as const;

export type ColorName = (typeof COLOR_NAMES)[number];
export type Palette = Record<ColorName, string>;

const VARIABLES = COLOR_NAMES.map((name) => `--color-${name}`);

const PaletteContext = createContext({} as Palette);

/** Reads the theme's colours once for all that cannot take a class: icons, charts and drawings. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const values = useCSSVariable(VARIABLES);
  const palette = useMemo(
    () => Object.fromEntries(COLOR_NAMES.map((name, index) => [name, values[index]])) as Palette,
    [values],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = (): Palette => use(PaletteContext);
