// iOS reaches a Wi-Fi without internet by itself, and the library's iOS half would link location services.
module.exports = { dependencies: { 'react-native-wifi-reborn': { platforms: { ios: null } } } };
