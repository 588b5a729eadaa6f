import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // MapLibre is one large chunk, which only the pages with a map load.
  build: { outDir: '../../dist/office', emptyOutDir: true, chunkSizeWarningLimit: 1200 },
});
