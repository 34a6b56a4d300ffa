const { expo } = require('@ascentile/frontend/app.json');

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  platforms: [...expo.platforms, 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { favicon: '../frontend/assets/icon.png' },
};
