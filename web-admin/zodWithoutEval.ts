import * as z from 'zod';

// Imported before any schema is built. The page's security policy forbids the code that zod would generate.
z.config({ jitless: true });
