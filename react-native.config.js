module.exports = {
  project: {
    android: { sourceDir: 'android', packageName: 'uk.rehang.app' },
    ios: { sourceDir: 'ios' },
  },
};
