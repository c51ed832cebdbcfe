/** Directories of src/. Each may import only its own and the later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['workflows'],
  ['db', 'documents', 'services', 'store'],
  ['i18n', 'styles'],
  ['domain'],
];

function toSourcePaths(directories) {
  return directories.map(directory => `./src/${directory}`);
}

const layerZones = LAYERS.slice(2).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 2).flat()),
  message: `Imports go one way: ${LAYERS.join(' > ')}.`,
}));

const importZones = [
  ...layerZones,
  {
    target: './src/screens',
    from: './src/navigation',
    except: ['./routes.ts'],
    message: 'Screens import only the route types from navigation/.',
  },
  {
    target: toSourcePaths(['navigation', 'screens', 'components']),
    from: './src/db',
    message: 'Reach the database through a hook.',
  },
  {
    target: [...toSourcePaths(LAYERS.flat()), './src/App.tsx'],
    from: './src/native',
    message: 'Only the phone entry points import src/native/.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './e2e', './bench'],
    message: 'Release code must not import development code.',
  },
];

module.exports = { importZones };
