const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// Icons, plugins and permissions matter only to a native build, which reads ../app.json.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
