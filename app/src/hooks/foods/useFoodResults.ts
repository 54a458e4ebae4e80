import { everydayIndex } from '@metabolic/catalog/everydayIndex';
import { cacheWith } from '@metabolic/core/foods/cache';
import { isLowGi } from '@metabolic/core/foods/giStatus';
import { indexFoods } from '@metabolic/core/foods/search/foodIndex';
import {
  bestOutcome,
  foodsToAdd,
  searchFoods,
  type SearchOutcome,
} from '@metabolic/core/foods/search/searchFoods';
import type { Food } from '@metabolic/core/schemas/food';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { bundledFood } from '@/lib/foods/bundled';
import { cachedFoods, cacheFoods } from '@/lib/foods/foodCache';
import { fetchFoods } from '@/services/foods';
import { useOffline } from '../useSyncStatus';
import type { KnownFoods } from './useKnownFoods';

const TYPING_PAUSE_MS = 200;
const GUESS_WAIT_MS = 700;
const OPENING_MS = 300;
const FRESH_MS = 10 * MINUTE_MS;
const NOTHING_TYPED: SearchOutcome = { foods: [], verdict: 'noWords' };
const NOTHING_YET: SearchOutcome = { foods: [], verdict: 'nothing' };

export interface FoodResults extends SearchOutcome {
  /** What the server found besides `foods`. */
  further: Food[];
  server: 'asking' | 'done' | 'unreachable';
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** Whether the phone's guesses for this query have been shown: offline at once, else when the server is slow. */
function useGuessesShown(query: string, isGuess: boolean, server: FoodResults['server']): boolean {
  const [shownFor, setShownFor] = useState<string>();
  useEffect(() => {
    if (!isGuess || server === 'done') return;
    const timer = setTimeout(() => setShownFor(query), server === 'asking' ? GUESS_WAIT_MS : 0);
    return () => clearTimeout(timer);
  }, [query, isGuess, server]);
  return shownFor === query || server === 'unreachable';
}

/** The phone's results at once, and the server's when they come. */
export function useFoodResults(typed: string, lowGiOnly: boolean, known: KnownFoods): FoodResults {
  const { store, api } = useWorkspace();
  const offline = useOffline();
  const query = typed.trim();

  // Indexing waits for the screen to slide in, and is done before the first letter of most searches.
  const [hasOpened, setHasOpened] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  // Replies fill the cache, but it is indexed anew only when the connection changes: else they would reorder the list.
  const needsIndexes = hasOpened || query !== '';
  const indexes = useMemo(() => {
    if (!needsIndexes) return [];
    const eaten = known.recent.filter(({ id, custom }) => !custom && !bundledFood(id));
    const further = indexFoods(cacheWith(cachedFoods(store), eaten), 'further');
    return [indexFoods(known.own, 'own'), everydayIndex(), further];
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `offline` is the cue to read the cache again.
  }, [needsIndexes, known, store, offline]);

  const local = useMemo(
    () =>
      query
        ? searchFoods(indexes, query, { recentIds: known.portions, only: lowGiOnly ? isLowGi : undefined })
        : NOTHING_TYPED,
    [indexes, query, known, lowGiOnly],
  );

  // Every food that has a GI is on the phone already.
  const worthAsking = !lowGiOnly && local.verdict !== 'noWords' && local.verdict !== 'tooLong';
  const paused = useAfterPause(query) === query;
  // Each reply is filed under its own query, so a late one can never show under another.
  const reply = useQuery({
    queryKey: ['foods', query],
    queryFn: async ({ signal }) => {
      // The phone's own custom foods are newer than the server's copy of them.
      const foods = (await fetchFoods(api, query, signal)).filter(({ custom }) => !custom);
      cacheFoods(store, foods);
      return foods;
    },
    enabled: worthAsking && paused,
    staleTime: FRESH_MS,
    retry: false,
  });

  const found = worthAsking ? reply.data : [];
  const server = found ? 'done' : offline || reply.isError ? 'unreachable' : 'asking';

  // A guess waits a moment for the server, which may have the very food. Once shown, it keeps its place.
  const isGuess = local.verdict === 'near';
  const guessesShown = useGuessesShown(query, isGuess, server);
  const shown = !isGuess || guessesShown ? local : found ? bestOutcome(local, found) : NOTHING_YET;
  return { ...shown, further: foodsToAdd(shown.foods, found ?? []), server };
}
