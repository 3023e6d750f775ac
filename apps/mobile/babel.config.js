// Metro needs no Babel settings, but Jest does. The preset is Expo's own dependency.
const preset = require.resolve("babel-preset-expo", { paths: [require.resolve("expo")] });

module.exports = { presets: [preset] };
