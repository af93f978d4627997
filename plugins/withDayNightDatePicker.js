const { withAndroidStyles } = require('expo/config-plugins');

/**
 * The date picker's plugin gives its dialog a light theme in dark mode too. List this plugin
 * before that one: the mods of later plugins run first.
 */
module.exports = function withDayNightDatePicker(config) {
  return withAndroidStyles(config, (modConfig) => {
    const { style: styles } = modConfig.modResults.resources;
    const dialogStyle = styles.find(({ $ }) => $.name === 'DatePickerDialogTheme');
    dialogStyle.$.parent = 'Theme.AppCompat.DayNight.Dialog';
    return modConfig;
  });
};
