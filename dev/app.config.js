const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Plugins and image paths only matter to native builds, which use the root config.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
};
