import { z } from 'zod';

// The page's Content-Security-Policy forbids the code that Zod would otherwise generate.
z.config({ jitless: true });
