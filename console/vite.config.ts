import { resolve } from 'node:path';
import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const input = ['index.html', 'consent.html'].map((page) => resolve(import.meta.dirname, page));

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  build: { rolldownOptions: { input } },
});
