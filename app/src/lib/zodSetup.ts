import { config } from 'zod';

// Zod would compile its checks with `new Function`, which the web build's security policy forbids and Hermes runs slowly.
config({ jitless: true });
