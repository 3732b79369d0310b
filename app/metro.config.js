const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.join(__dirname, '../rules');
const config = getDefaultConfig(__dirname);

// The server reaches the shared rules by the same name, through `imports` in the root package.json.
config.watchFolders.push(RULES);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/^#rules/, () => RULES),
    platform,
  );

module.exports = config;
