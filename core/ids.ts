import { z } from 'zod';

/** A UUID, a Firebase uid or a preset id. The pattern is safe as a Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
