import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

export const settings = {
  AI_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('the address of a model server that you host, such as http://127.0.0.1:8080/v1'),
  AI_MODEL: z.string().optional().describe("the model's name on that server"),
  AI_API_KEY: z.string().optional().describe("that server's key, if it has one"),
  AI_TIMEOUT_SECONDS: z.coerce
    .number()
    .positive()
    .max(600)
    .default(30)
    .describe('the seconds that the model has for a question, up to 600'),
  AI_CACHE_DIR: z
    .string()
    .default(() => join(homedir(), '.cache', 'aliquot'))
    .describe("the folder that keeps the assistant's trained classifier"),
};
