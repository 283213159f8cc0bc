const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const excludedDirectories = ['server', 'build', 'test-results', 'screenshots'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  ...config.resolver.blockList,
  ...excludedDirectories.map(createDirectoryPattern),
];

module.exports = config;
