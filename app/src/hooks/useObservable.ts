import { useSyncExternalStore } from 'react';
import type { Observable } from '@/lib/observable';

export const useObservable = <Value>({ subscribe, get }: Observable<Value>): Value =>
  useSyncExternalStore(subscribe, get);
