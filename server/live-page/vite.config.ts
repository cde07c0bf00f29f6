import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  plugins: [
    compression({
      algorithms: ['gzip', 'brotliCompress'],
      include: /\.(js|css)$/,
    }),
  ],
  build: {
    outDir: '../dist/live-page',
    emptyOutDir: true,
    // A recipient may have an old phone, so the targets are below Vite's defaults.
    target: ['chrome103', 'firefox100', 'safari15.4'],
    // The content security policy allows data: URLs for images, and not for fonts.
    assetsInlineLimit: filePath => filePath.endsWith('.svg'),
    // MapLibre is 1.1 MB. It loads after the status has rendered.
    chunkSizeWarningLimit: 1200,
    // Compression is expected to take most of the build.
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
