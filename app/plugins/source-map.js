const { withXcodeProject } = require('expo/config-plugins');

/** Given a source map to write, Hermes leaves 1.2 MB of debugging tables out of the iOS bundle. Android does so itself. */
module.exports = (config) =>
  withXcodeProject(config, (xcode) => {
    xcode.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return xcode;
  });
