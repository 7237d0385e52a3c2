// Prints what the app understands of each description in a file.

import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import { z } from 'zod';
import { readJsonLines, runCommand } from './jsonLines';

const descriptionSchema = z.object({
  personality: z.string(),
  habits: z.string(),
});

runCommand(([file]) => {
  if (!file) throw new Error('Usage: npm run -s personality -- FILE');
  for (const description of readJsonLines(file, descriptionSchema)) {
    const { traits, likes, dislikes, activeAt } = readPersonality(description);
    console.log(JSON.stringify({ traits, likes, dislikes, activeAt }));
  }
});
