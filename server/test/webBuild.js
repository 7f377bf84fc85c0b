import { brotliCompressSync, gzipSync } from 'node:zlib';
import { folderWith } from './folders.js';

export const PAGE = '<!doctype html><title>App</title>';
export const SCRIPT_PATH = '/_expo/static/js/web/index-0123.js';
export const FONT_PATH = '/assets/node_modules/@fonts/Regular.0123.ttf';

/** A folder laid out like the app's web build. */
export const smallWebBuild = () =>
  folderWith({
    'index.html': PAGE,
    'index.html.br': brotliCompressSync(PAGE),
    'index.html.gz': gzipSync(PAGE),
    'service-worker.js': '// worker',
    [SCRIPT_PATH]: '// app',
    [FONT_PATH]: 'font',
  });
