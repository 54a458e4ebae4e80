import { memo, type FunctionComponent, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, but a new `onPress` alone redraws nothing, so callers can write theirs inline. */
export function memoButton<Props extends { onPress: () => unknown }>(
  Button: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Drawn: FunctionComponent<Props> = memo(Button);
  return function MemoButton(props: Props): ReactNode {
    return <Drawn {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
