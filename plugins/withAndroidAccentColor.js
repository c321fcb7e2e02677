const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function addColor(config, value) {
  return { ...config, modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }) };
}

function addThemeItem(config) {
  const item = {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Sets the color of Android's date and time pickers and text cursors, which are teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (colorsConfig) => addColor(colorsConfig, light)],
    [withAndroidColorsNight, (colorsConfig) => addColor(colorsConfig, dark)],
    [withAndroidStyles, addThemeItem],
  ]);
};
