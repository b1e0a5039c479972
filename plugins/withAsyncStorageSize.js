const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is less than 1,000 saved homes with full notes.
const DATABASE_SIZE_MB = '50';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: DATABASE_SIZE_MB },
    ];
    return gradleConfig;
  });
};
