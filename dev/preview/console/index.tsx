import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { palettes } from '../../../src/libs/theme';
import Console from './Console';
import { queryClient } from './server';

for (const [tone, color] of Object.entries(palettes.dark)) {
  document.documentElement.style.setProperty(`--${tone}`, color);
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <Console />
  </QueryClientProvider>,
);
