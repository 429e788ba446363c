import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const server = 'http://127.0.0.1:3001';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  logLevel: 'warn',
  build: { outDir: '../dist/admin', emptyOutDir: true, chunkSizeWarningLimit: 600 },
  server: { proxy: { '/admin/api': server, '/auth': server, '/city': server, '/pictures': server } },
});
