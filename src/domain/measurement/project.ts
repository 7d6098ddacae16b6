import * as v from 'valibot';
import { identifierSchema, timestampSchema } from '@/domain/schemas';

export const projectSchema = v.object({
  id: identifierSchema,
  name: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Project = v.InferOutput<typeof projectSchema>;

export const NO_PROJECT_NAME = 'No project';
