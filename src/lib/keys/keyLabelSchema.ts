import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../storage/records';

export const keyLabelSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
