const PRESET = 'babel-preset-expo';

// A library loads each of its modules on first use, as under Metro's `inlineRequires`. Most are never used, and so are
// neither transformed nor run for every test file. The app's own imports stay eager, as they are on the phone.
module.exports = {
  overrides: [
    { include: /node_modules/, presets: [[PRESET, { lazyImports: () => true }]] },
    { exclude: /node_modules/, presets: [PRESET] },
  ],
};
