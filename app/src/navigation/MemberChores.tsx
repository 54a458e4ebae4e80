import type { ReactNode } from 'react';

/** What runs for as long as a member is signed in, whichever screen shows. */
export function MemberChores(): ReactNode {
  return null;
}
