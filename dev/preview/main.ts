import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import initSqlJs from 'sql.js';
import sqlJsUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import './phone/fonts.css';
import './phone/phone.css';

const [sqlJs] = await Promise.all([
  initSqlJs({ locateFile: () => sqlJsUrl }),
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Array.from(document.fonts, font => font.load()),
]);

// Skia reads CanvasKit when it is imported, so the app is imported afterwards.
const { startPreview } = await import('./startPreview');
startPreview(sqlJs);
