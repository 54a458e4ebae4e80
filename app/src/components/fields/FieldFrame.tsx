import { cn } from 'heroui-native/utils';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Copy } from '../Copy';
import { OnSurfaceContext } from '../Panel';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && (
        <Copy variant="label" tone="muted" className="px-1">
          {label}
        </Copy>
      )}
      {children}
      {error ? <FieldProblem message={error} /> : null}
      {hint && !error ? (
        <Copy variant="caption" className="px-1">
          {hint}
        </Copy>
      ) : null}
    </View>
  );
}

export function FieldProblem({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Copy role="alert" aria-live="polite" variant="caption" tone="alert" className="px-1">
      {message}
    </Copy>
  );
}

/** The classes of a field's box, which has to stand out from a card as well as from the page. */
export function useFieldBox(): string {
  const fill = use(OnSurfaceContext) ? 'bg-default' : 'bg-surface';
  return `min-h-12 flex-row items-center gap-2 rounded-2xl border-2 border-transparent px-3 ${fill}`;
}
