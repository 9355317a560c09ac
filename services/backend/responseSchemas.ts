import { z } from 'zod';

import { changesSchema } from '@/domain/changes';
import { artworkSchema, familySchema, userSchema } from '@/domain/records';

export const noContentResponse = z.undefined();
export const credentialsResponse = z.object({ token: z.string(), user: userSchema });
export const userResponse = z.object({ user: userSchema }).transform((body) => body.user);
export const familyResponse = z.object({ family: familySchema }).transform((body) => body.family);
export const changesResponse = changesSchema.nullable().default(null);

export const artworkResponse = z.union([
  z.object({ craft: artworkSchema }).transform((body) => body.craft),
  z.object({ coloringPage: artworkSchema }).transform((body) => body.coloringPage),
]);

export const mediaResponse = z.object({
  mediaId: z.string(),
  mediaUrl: z.string(),
  thumbUrl: z.string(),
});
