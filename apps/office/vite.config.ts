import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // Under `npm run dev`, all that is not the back office's goes to the demo server.
  server: { proxy: { '^/(?!office(/|$))': 'http://127.0.0.1:3000' } },
  // MapLibre is one large chunk, which only the pages with a map load.
  build: { outDir: '../../dist/office', emptyOutDir: true, chunkSizeWarningLimit: 1200 },
});
