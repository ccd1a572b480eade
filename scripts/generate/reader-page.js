// The face reader as one HTML file: a phone's WebView cannot load sibling files from file://.
import { readFileSync } from 'node:fs';

const MODEL = 'node_modules/@mediapipe/face_mesh';

// SIMD is in every WebView that the app supports, so the model's plain build is left out.
const MODEL_FILES = {
  'face_mesh.binarypb': 'application/octet-stream',
  'face_mesh_solution_packed_assets.data': 'application/octet-stream',
  'face_mesh_solution_packed_assets_loader.js': 'text/javascript',
  'face_mesh_solution_simd_wasm_bin.js': 'text/javascript',
  'face_mesh_solution_simd_wasm_bin.wasm': 'application/wasm',
};

/** Lets the page run what it holds, and bars it from the network. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' blob:; connect-src blob: data:";

export const output = 'generated/face-reader.html';
export const inputs = ['src/face-reader', 'src/utils'];

export async function build() {
  const esbuild = await import('esbuild');
  const { outputFiles } = await esbuild.build({
    entryPoints: ['src/face-reader/page.js'],
    bundle: true,
    write: false,
    target: ['chrome91', 'safari16.4'],
  });
  const files = Object.entries(MODEL_FILES).map(([file, mime]) => {
    const content = readFileSync(`${MODEL}/${file}`, 'base64');
    return `<script type="text/plain" data-file="${file}" data-mime="${mime}">${content}</script>`;
  });
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8"><title>Face reader</title>',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}"><body>`,
    ...files,
    `<script>${readFileSync(`${MODEL}/face_mesh.js`, 'utf8')}</script>`,
    `<script>${outputFiles[0].text}</script>`,
  ].join('\n');
}
