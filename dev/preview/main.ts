import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import initSqlJs from 'sql.js';
import sqlJsUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { loadFonts } from './phone/fonts';
import './phone/phone.css';

const [sqlJs] = await Promise.all([
  initSqlJs({ locateFile: () => sqlJsUrl }),
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  loadFonts(),
]);

// Skia reads CanvasKit when it is imported, so the app is imported afterwards.
const { startPreview } = await import('./startPreview');
startPreview(sqlJs);
