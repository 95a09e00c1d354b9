import * as z from 'zod';

// The web build's content security policy forbids eval. This must run before any schema is built.
z.config({ jitless: true });
