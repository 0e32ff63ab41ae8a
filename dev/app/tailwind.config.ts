import type { Config } from 'tailwindcss';
import app from '../../apps/mobile/tailwind.config';

export default {
  ...app,
  content: [...app.content, `${__dirname}/{map,panel,payments,push}/**/*.tsx`],
} satisfies Config;
