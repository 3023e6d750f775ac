const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The default cache is shared by every project on the machine, and outlives a fresh clone.
const [defaultStore] = config.cacheStores;
config.cacheStores = [
  new defaultStore.constructor({ root: join(__dirname, "node_modules/.cache/metro") }),
];

module.exports = config;
