import type { ManifestOptions, VitePWAOptions } from 'vite-plugin-pwa';

const PAGE_COLOUR = '#111214';
const MAX_PRECACHED_FILE_SIZE = 8 * 1024 * 1024;

const manifest: Partial<ManifestOptions> = {
  name: 'Padloft',
  short_name: 'Padloft',
  categories: ['music'],
  display: 'standalone',
  background_color: PAGE_COLOUR,
  theme_color: PAGE_COLOUR,
  icons: [
    { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
    {
      src: 'icon-maskable.png',
      sizes: '512x512',
      type: 'image/png',
      purpose: 'maskable',
    },
  ],
  file_handlers: [
    {
      action: './',
      // A generic MIME type would register the app for every binary file on Linux.
      accept: {
        'application/x-padloft-backup': ['.pak', '.ppak'],
        'application/x-padloft-kit': ['.padkit'],
        'audio/midi': ['.mid', '.midi'],
      },
    },
  ],
  // The other modes open a second window, or reload this one during a transfer.
  launch_handler: { client_mode: 'focus-existing' },
};

export const pwaOptions: Partial<VitePWAOptions> = {
  manifest,
  registerType: 'prompt',
  injectRegister: false,
  workbox: {
    clientsClaim: true,
    globPatterns: ['**/*.{html,js,css,svg,ttf,woff2}'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_SIZE,
    // The model runtime's 15 MB are cached at their first use.
    runtimeCaching: [
      {
        urlPattern: /\.wasm$/,
        handler: 'CacheFirst',
        options: { cacheName: 'model-runtime', expiration: { maxEntries: 1 } },
      },
    ],
  },
};
