const hasFirebase = Boolean(
  process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICE_INFO_PLIST,
);
const unlinkedPackage = { platforms: { android: null, ios: null } };

// Crashlytics adds a build phase that fails without Firebase's files, so it is linked only with them.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        '@react-native-firebase/app': unlinkedPackage,
        '@react-native-firebase/crashlytics': unlinkedPackage,
      },
};
