import { z } from 'zod';

/** Ids become part of file names, so the schema excludes dots and path separators. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export type GenerateId = () => string;
