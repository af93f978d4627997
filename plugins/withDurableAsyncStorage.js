const { withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
// A limit, not an allocation. The default of 6 MB is full at about 3,500 places.
const DATABASE_SIZE_MB = 1024;

function withAndroidDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY),
      { type: 'property', key: SIZE_PROPERTY, value: String(DATABASE_SIZE_MB) },
    ];
    return modConfig;
  });
}

function withIosDeviceBackup(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
}

/** AsyncStorage holds the whole collection, but its defaults treat it as a small cache. */
module.exports = (config) => withIosDeviceBackup(withAndroidDatabaseSize(config));
