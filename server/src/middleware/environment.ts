import type { Backend } from '../services/backend';
import type { Caller } from '../services/sessions';

export interface ApiEnv {
  Variables: {
    backend: Backend;
    /** Set only on a route that declares `signedIn()`. */
    caller: Caller;
  };
}
