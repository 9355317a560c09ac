// Firebase's iOS build phase fails without a configuration file, so Firebase is linked only when
// the files are named. app.config.ts ensures that both variables are set, or neither.
const platforms = process.env.GOOGLE_SERVICES_PLIST ? {} : { ios: null, android: null };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
