// The root's config, less the image paths, which Expo would look for under dev/.
const { icon, web, plugins, android, ...config } = require('../app.config');

module.exports = { ...config, android: { package: android.package } };
