import { t } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { PillButton } from '@/components/PillButton';

/** The start of a long history, and the button that reads more of it. `read` must be stable between renders. */
export function usePaged<Item>(
  read: () => Iterable<Item>,
  pageSize: number,
): { items: Item[]; more: ReactNode } {
  const [count, setCount] = useState(pageSize);
  return useMemo(() => {
    const items: Item[] = [];
    for (const item of read()) {
      if (items.length === count) {
        const showMore = (): void => setCount(count + pageSize);
        return { items, more: <PillButton variant="link" label={t('health.showMore')} onPress={showMore} /> };
      }
      items.push(item);
    }
    return { items, more: null };
  }, [read, count, pageSize]);
}
